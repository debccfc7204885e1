import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { closeEvent } from '../../src/database/eventRepository'
import { pdfExporter } from '../../src/services/pdfExporter'
import {
  createCount,
  createPlainEvent,
  readReportSummary,
  readReportTable,
} from '../figureFactories'
import { printHtmlToFile } from '../printHtmlToFile'
import { press, renderEventTab } from '../renderApp'

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing')

async function openClosedEventReport(eventName) {
  const { database, eventId } = await createPlainEvent({
    name: eventName,
    startDate: '2025-03-07',
    endDate: '2025-03-07',
  })
  await createCount(database, eventId, 'closing', { 500: -1 })
  await closeEvent(database, eventId)
  await renderEventTab('Numbers', { database, eventName, services: { pdfExporter } })
  await press('Report')
}

beforeEach(() => {
  jest.clearAllMocks()
  printToFileAsync.mockImplementation(printHtmlToFile)
})

test('acceptance 11: Export PDF shares the summary, stock, expenses and drawer counts with no network', async () => {
  await openClosedEventReport('Winter Comic Fair')

  await press('Export PDF')

  const [uri, options] = shareAsync.mock.lastCall
  const html = await new File(uri).text()
  expect(options.mimeType).toBe('application/pdf')
  expect(readReportSummary(html)).toMatchObject({ Revenue: '200.00', Net: '50.00' })
  expect(readReportTable(html, 'Stock')[0]).toEqual([
    'A5 Print',
    '20.00',
    '40',
    '10',
    '30',
    '25%',
    '200.00',
    '50.00',
  ])
  expect(readReportTable(html, 'Expenses')[0]).toEqual([
    'Mar 7, 2025',
    'Booth',
    'Table fee',
    '100.00',
  ])
  expect(readReportTable(html, 'Drawer counts')[1].slice(1)).toEqual([
    'Final count',
    '4 × 5 + 5 × 1',
    '30.00',
    '25.00',
    '5.00 short',
  ])
  expect(html).toContain('payment processor, and follow current tax and venue rules')
  expect(html).not.toMatch(/https?:|url\(|src=|href=|<script/)
})

test('an event named with a slash, markup and emoji exports twice under one safe file name', async () => {
  await openClosedEventReport('A/B <b>"Fair"</b> 同人 🎨')

  await press('Export PDF')
  await press('Export PDF')

  const [[firstUri], [secondUri]] = shareAsync.mock.calls
  expect(secondUri).toBe(firstUri)
  expect(decodeURIComponent(secondUri)).toMatch(
    /Exports\/A B b Fair b 同人 🎨 closeout 2025-03-07\.pdf$/,
  )
  expect(await new File(secondUri).text()).toContain(
    '<h1>A/B &lt;b&gt;&quot;Fair&quot;&lt;/b&gt; 同人 🎨</h1>',
  )
})
