import { File } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { printHtmlToFile } from '../../test/printHtmlToFile'
import { pdfExporter } from './pdfExporter'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing')

function exportPdf(buildHtml = JSON.stringify) {
  return pdfExporter.exportPdf({ buildHtml, fileName: 'Closeout' })
}

beforeEach(() => {
  jest.clearAllMocks()
  getLocales.mockReturnValue([{ regionCode: 'US' }])
  printToFileAsync.mockImplementation(printHtmlToFile)
})

afterEach(() => jest.useRealTimers())

test('shares the printed file under the given name', async () => {
  const uri = await exportPdf(() => '<p>Net</p>')

  expect(new File(uri).name).toBe('Closeout.pdf')
  expect(await new File(uri).text()).toBe('<p>Net</p>')
  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  })
})

test('a second export with the same name replaces the first', async () => {
  await exportPdf(() => 'first')

  const uri = await exportPdf(() => 'second')

  expect(await new File(uri).text()).toBe('second')
})

test.each([
  ['US', 'letter', 612, 792],
  ['JP', 'a4', 595, 842],
  [null, 'a4', 595, 842],
])('region %s prints on %s', async (regionCode, paperSize, width, height) => {
  getLocales.mockReturnValue([{ regionCode }])

  await exportPdf((layout) => layout.paperSize)

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: paperSize, width, height })
})

test('applies the margin once: natively on iOS and in CSS on Android', async () => {
  await exportPdf()

  const [{ html, margins }] = printToFileAsync.mock.lastCall
  expect({ cssMargin: JSON.parse(html).pageMargin, nativeMargin: margins?.top ?? 0 }).toEqual(
    Platform.select({
      ios: { cssMargin: 0, nativeMargin: 36 },
      android: { cssMargin: 36, nativeMargin: 0 },
    }),
  )
})

test('rejects an export that overlaps another', async () => {
  const results = await Promise.allSettled([exportPdf(), exportPdf()])

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected'])
  expect(printToFileAsync).toHaveBeenCalledTimes(1)
})

test('times out when printing hangs, and allows a retry', async () => {
  jest.useFakeTimers()
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}))

  const hungExport = exportPdf()
  jest.advanceTimersByTime(30_000)

  await expect(hungExport).rejects.toThrow('timed out')
  await expect(exportPdf()).resolves.toMatch(/Closeout\.pdf$/)
})

test('shares nothing when printing returns no file', async () => {
  printToFileAsync.mockResolvedValueOnce(undefined)

  await expect(exportPdf()).rejects.toThrow('no uri')
  expect(shareAsync).not.toHaveBeenCalled()
})
