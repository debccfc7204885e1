import { act, fireEvent, screen } from '@testing-library/react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { recordCashMovement } from '../../src/database/cashMovementRepository'
import { closeEvent, getEvent } from '../../src/database/eventRepository'
import { getEventFigures } from '../../src/database/reportRepository'
import { recordWriteOff } from '../../src/database/writeOffRepository'
import { createOpenEvent, createSale, failNextWrite } from '../factories'
import {
  createCount,
  createCustomSale,
  createExpense,
  createFullEvent,
  createPlainEvent,
  readReportSummary,
  readReportTable,
} from '../figureFactories'
import { flushUpdates, press, renderEventTab } from '../renderApp'

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated')
  return { __esModule: true, ...reanimated, useReducedMotion: jest.fn() }
})

async function renderCloseout({ database }, eventName) {
  const { services } = await renderEventTab('Numbers', { database, eventName })
  await press(/^(Close out|Report)$/)
  return services
}

async function createCountedEvent() {
  const context = await createPlainEvent()
  await createCount(context.database, context.eventId, 'closing')
  return context
}

async function createClosedEvent() {
  const context = await createCountedEvent()
  await closeEvent(context.database, context.eventId)
  return context
}

async function getStatus({ database, eventId }) {
  return (await getEvent(database, eventId)).status
}

function queryCelebration() {
  return screen.queryByTestId('celebration', { includeHiddenElements: true })
}

beforeEach(() => useReducedMotion.mockReturnValue(false))

describe('the summary', () => {
  test('shows the last difference, the sum of all differences and each addition', async () => {
    await renderCloseout(await createFullEvent())

    for (const text of ['+$52.00', 'Net · 49% margin', '1.00 over', '4.00 short']) {
      expect(screen.getByText(text)).toBeVisible()
    }
    for (const label of [
      'Venmo, 30.00',
      'Tips, not in revenue, 3.00',
      'Net after write-offs, 48.00',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible()
    }
  })

  test('names the amount to check against the payment processor', async () => {
    await renderCloseout(await createPlainEvent())

    expect(
      screen.getByText(
        'Check the 200.00 in Card/other against your payment processor, and follow current tax and venue rules.',
      ),
    ).toBeVisible()
  })

  test('says when sales came after the final count', async () => {
    const context = await createCountedEvent()
    await createSale(context.database, {
      variant: context.variant,
      payment: { tenderedCounts: { 2000: 1 } },
    })

    await renderCloseout(context)

    expect(screen.getByText('1 sale came after the final count.')).toBeVisible()
    expect(screen.getByLabelText('Drawer expected now, 50.00')).toBeVisible()
  })

  test('leads to the final count', async () => {
    await renderCloseout(await createPlainEvent())

    await press('Count the drawer')

    expect(screen.getByRole('heading', { name: 'Final count' })).toBeVisible()
  })
})

describe('closing', () => {
  test('after a final count takes one tap and is celebrated', async () => {
    const context = await createCountedEvent()
    const { haptics } = await renderCloseout(context)

    await press('Close event')

    expect(await getStatus(context)).toBe('closed')
    expect(queryCelebration()).not.toBeNull()
    expect(haptics.playSuccess).toHaveBeenCalledTimes(1)
  })

  test('shows no confetti under Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true)
    await renderCloseout(await createCountedEvent())

    await press('Close event')

    expect(screen.getByRole('button', { name: 'Reopen' })).toBeVisible()
    expect(queryCelebration()).toBeNull()
  })

  test.each([
    ['Cancel', 'open'],
    ['Close anyway', 'closed'],
  ])('without a final count asks first, and %s leaves the event %s', async (answer, expected) => {
    const context = await createPlainEvent()
    await renderCloseout(context)

    await press('Close event')
    await press(answer)

    expect(await getStatus(context)).toBe(expected)
  })

  test('that fails says so and is not celebrated', async () => {
    const context = await createCountedEvent()
    await renderCloseout(context)
    failNextWrite(context.database)

    await press('Close event')

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(await getStatus(context)).toBe('open')
    expect(queryCelebration()).toBeNull()
  })

  test('makes the event read-only', async () => {
    const context = await createCountedEvent()
    await renderCloseout(context)

    await press('Close event')

    expect(screen.queryByRole('button', { name: /^(Count|Close event)/ })).toBeNull()
    await expect(createSale(context.database, context)).rejects.toThrow(/closed/)
  })

  test.each([
    ['Cancel', 'closed'],
    ['Reopen event', 'open'],
  ])('Reopen asks first, and %s leaves the event %s', async (answer, expected) => {
    const context = await createClosedEvent()
    await renderCloseout(context)

    await press('Reopen')
    await press(answer)

    expect(await getStatus(context)).toBe(expected)
  })
})

describe('exporting', () => {
  test('a double tap makes one PDF', async () => {
    const { pdfExporter } = await renderCloseout(await createClosedEvent())
    const button = screen.getByRole('button', { name: 'Export PDF' })

    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })
    await flushUpdates()

    expect(pdfExporter.exportPdf).toHaveBeenCalledTimes(1)
  })

  test('a failure leaves the data alone, and Retry makes the PDF', async () => {
    const { database, eventId } = await createClosedEvent()
    const expectedFigures = await getEventFigures(database, eventId)
    const { pdfExporter } = await renderCloseout({ database })
    pdfExporter.exportPdf.mockRejectedValueOnce(new Error('printToFileAsync timed out'))

    await press('Export PDF')
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not export the PDF/)
    await press('Retry')

    expect(pdfExporter.exportedPdfs).toHaveLength(1)
    expect(screen.queryByRole('alert')).toBeNull()
    expect(await getEventFigures(database, eventId)).toEqual(expectedFigures)
  })

  test('each addition reaches the PDF, which says that an open event can still change', async () => {
    const { pdfExporter } = await renderCloseout(await createFullEvent())

    await press('Export PDF')

    const [{ html }] = pdfExporter.exportedPdfs
    expect(readReportSummary(html)).toMatchObject({ Net: '52.00', 'Tips, not in revenue': '3.00' })
    expect(readReportTable(html, 'Payment methods')).toContainEqual(['Venmo', '28%', '30.00'])
    expect(readReportTable(html, 'Custom items')).toContainEqual(['Sketch', '1', '45.00'])
    expect(readReportTable(html, 'Write-offs')[0]).toContain('Damaged')
    expect(readReportTable(html, 'Cash movements').map((row) => row[1])).toEqual([
      'Refund',
      'Cash out',
      '',
    ])
    expect(html).toContain('This event is not closed')
  })

  test('markup in any field that the vendor types stays text in the PDF', async () => {
    const buildText = (id) => `<x-${id} a="'&">`
    const context = await createOpenEvent({
      event: { name: buildText(1), venue: buildText(2), paymentLabels: [buildText(3)] },
      variant: { productName: buildText(4), label: buildText(5) },
    })
    const { database, eventId, variant } = context
    const payment = { paymentLabel: buildText(3) }
    await createCustomSale(database, eventId, { customName: buildText(6), amount: 100, payment })
    await createExpense(database, eventId, 100, { note: buildText(7) })
    await recordCashMovement(database, eventId, {
      kind: 'in',
      inCounts: { 100: 1 },
      note: buildText(8),
    })
    await recordWriteOff(database, { variantId: variant.id, qty: 1, reason: 'lost' })
    const { pdfExporter } = await renderCloseout(context, buildText(1))

    await press('Export PDF')

    const [{ html }] = pdfExporter.exportedPdfs
    expect(html).not.toContain('<x-')
    for (let id = 1; id <= 8; id += 1) {
      expect(html).toContain(`&lt;x-${id} a=&quot;&#39;&amp;&quot;&gt;`)
    }
  })

  test.each([
    [['Back up'], /\.json$/],
    [['Export CSV', 'Sales'], /sales\.csv$/],
  ])('%s shares a file of this event', async (buttonNames, expectedFileName) => {
    const { fileExporter } = await renderCloseout(await createClosedEvent())

    for (const name of buttonNames) await press(name)

    expect(fileExporter.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: expect.stringMatching(expectedFileName),
        text: expect.stringContaining('A5 Print'),
      }),
    )
  })
})
