import { screen } from '@testing-library/react-native'
import { closeEvent } from '../../src/database/eventRepository'
import { saveExpense } from '../../src/database/expenseRepository'
import { listVariants } from '../../src/database/variantRepository'
import { buildPickedFile } from '../backupData'
import { createEvent, createOpenEvent, createSale, createVariant } from '../factories'
import { press, renderApp, renderEventTab } from '../renderApp'

async function openCloseoutMenu(database) {
  const { services } = await renderEventTab('Stock', { database })
  await press('Close out')
  await press('Export CSV')
  return services.fileExporter.shareTextFile
}

function getSharedFile(shareTextFile) {
  const [[file]] = shareTextFile.mock.calls
  return file
}

test.each([
  ['Sales', 'sales', 'Sold,A5 Print,A5 Print,,2,10.00,0.00,20.00'],
  ['Stock', 'stock', 'A5 Print,A5 Print,,10.00,0.00,10,0,2,0,8,USD'],
  ['Expenses', 'expenses', '2027-01-08,Booth,85.00'],
])('%s shares a CSV file of the event', async (label, kind, expectedText) => {
  const { database, eventId, variant } = await createOpenEvent()
  await createSale(database, { variant, qty: 2 })
  await saveExpense(database, eventId, { category: 'booth', amount: 8500, date: '2027-01-08' })
  const shareTextFile = await openCloseoutMenu(database)

  await press(label)

  expect(getSharedFile(shareTextFile)).toEqual({
    fileName: `Winter Comic Fair ${kind}.csv`,
    fileType: 'csv',
    text: expect.stringContaining(expectedText),
  })
})

test('the export of a year holds each of its events', async () => {
  const { database, variant } = await createOpenEvent()
  await createSale(database, { variant })
  const otherEventId = await createEvent(database, { name: 'Spring Zine Fest' })
  await createVariant(database, otherEventId)
  await closeEvent(database, otherEventId)
  const { services } = await renderApp({ database })

  await press('Year in numbers')
  await press(/^Export \d+ as CSV$/)
  await press('Stock')

  const { text } = getSharedFile(services.fileExporter.shareTextFile)
  expect(text).toContain('Winter Comic Fair,A5 Print')
  expect(text).toContain('Spring Zine Fest,A5 Print')
})

test('closing the menu shares nothing', async () => {
  const shareTextFile = await openCloseoutMenu((await createOpenEvent()).database)

  await press('Close')

  expect(shareTextFile).not.toHaveBeenCalled()
})

test('a failure is reported, and the button works again', async () => {
  const shareTextFile = await openCloseoutMenu((await createOpenEvent()).database)
  shareTextFile.mockRejectedValueOnce(new Error('ENOSPC'))

  await press('Sales')

  expect(screen.getByText('Could not make the CSV file, try again')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled()
})

test('exported stock imports into another event unchanged', async () => {
  const fields = { productName: '=SUM(A1)', label: 'Füchse, 5" 🎨', category: '-', unitCost: 45 }
  const source = await createOpenEvent({ variant: fields })
  const shareTextFile = await openCloseoutMenu(source.database)
  await press('Stock')
  screen.unmount()
  const { database, eventId } = await createOpenEvent()
  const { services } = await renderEventTab('Stock', { database })
  const { text } = getSharedFile(shareTextFile)
  services.filePicker.pickFile.mockResolvedValueOnce(buildPickedFile(text))

  await press('More stock actions')
  await press('Import from a spreadsheet')
  await press('Choose a file')
  await press('Add 1 variant')

  const variants = await listVariants(database, eventId)
  expect(variants.at(-1)).toMatchObject({ ...fields, price: 1000, openingQty: 10 })
})
