import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { MAX_STOCK_FILE_BYTES, MAX_VARIANTS_PER_EVENT } from '../../src/constants/limits'
import { closeEvent } from '../../src/database/eventRepository'
import { listVariants } from '../../src/database/variantRepository'
import { buildPickedFile } from '../backupData'
import { createOpenEvent, failNextWrite } from '../factories'
import expectedResults from '../fixtures/stock/expected.json'
import { enterText, press, renderEventTab } from '../renderApp'

const SHEET = 'Item,Price,Qty\nFox pin,12,4\nA5 Print,99,1\nOwl pin,free?,2'

async function openImport() {
  await press('More stock actions')
  await press('Import from a spreadsheet')
}

/** The event starts with one variant, which listImportedVariants leaves out. */
async function renderImport() {
  const { database, eventId } = await createOpenEvent({ variant: { label: 'A5 Print' } })
  const { services } = await renderEventTab('Stock', { database })
  await openImport()
  const chooseFile = (file) => {
    services.filePicker.pickFile.mockResolvedValueOnce(file)
    return press('Choose a file')
  }
  const listImportedVariants = async () => (await listVariants(database, eventId)).slice(1)
  return { database, eventId, chooseFile, listImportedVariants }
}

async function previewFile(content) {
  const result = await renderImport()
  await result.chooseFile(buildPickedFile(content))
  await screen.findByText(/^(Ready to add|Which column is which\?)$/)
  return result
}

async function pasteRows(text) {
  await press('Paste rows')
  await enterText('Spreadsheet rows', text)
  await press('Preview')
}

test.each(Object.entries(expectedResults))('%s adds its expected rows', async (name, { rows }) => {
  const { listImportedVariants } = await previewFile(
    readFileSync(join(__dirname, '../fixtures/stock', name)),
  )

  await press(`Add ${rows.length} variants`)

  expect(await listImportedVariants()).toMatchObject(
    rows.map(({ variantLabel, ...row }) => ({ ...row, label: variantLabel })),
  )
})

test('the preview separates new, existing and bad rows, and writes nothing', async () => {
  const { listImportedVariants } = await previewFile(SHEET)

  expect(screen.getByText('Left out: 1 already here, 1 with a problem')).toBeOnTheScreen()
  expect(screen.getByText('Fox pin')).toBeOnTheScreen()
  await press('Problems · 1', 'radio')
  expect(screen.getByLabelText(/^Row 4: Price “free\?”/)).toBeOnTheScreen()
  await press('Already here · 1', 'radio')
  expect(screen.getByText('99.00')).toBeOnTheScreen()
  expect(await listImportedVariants()).toEqual([])
})

test('the warnings of the parser are shown', async () => {
  await previewFile('Item,Price\nFox pin,12\nFox pin,12')

  expect(screen.getByText(/There is no quantity column/)).toBeOnTheScreen()
  await press('Notes · 1', 'radio')
  expect(screen.getByLabelText('Row 3: Skipped because it repeats row 2.')).toBeOnTheScreen()
})

test('importing the same file again offers nothing to add', async () => {
  const { chooseFile } = await previewFile(SHEET)
  await press('Add 1 variant')
  expect(screen.getByText('Added 1 variant')).toBeOnTheScreen()

  await openImport()
  await chooseFile(buildPickedFile(SHEET))

  expect(await screen.findByRole('button', { name: 'Nothing to add' })).toBeDisabled()
})

test('pasted rows are imported', async () => {
  const { listImportedVariants } = await renderImport()

  await pasteRows('Item\tPrice\tQty\nFox pin\t12,50\t4')
  await press('Add 1 variant')

  expect(await listImportedVariants()).toMatchObject([{ label: 'Fox pin', price: 1250 }])
  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen()
})

test('pasted text without rows is kept, with the cause below it', async () => {
  await renderImport()

  await pasteRows('Item,Price')

  expect(await screen.findByText('There are no stock rows to import.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Spreadsheet rows')).toHaveDisplayValue('Item,Price')
})

test('Back returns from the preview to the pasted text, and asks before it is lost', async () => {
  await renderImport()
  await pasteRows(SHEET)
  await screen.findByText('Ready to add')

  await press('Back')
  expect(screen.getByLabelText('Spreadsheet rows').props.value).toBe(SHEET)
  await press('Back')
  await press('Back')

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  test('the Android back button returns from the preview to the pasted text', async () => {
    await renderImport()
    await pasteRows(SHEET)
    await screen.findByText('Ready to add')

    act(() => DeviceEventEmitter.emit('hardwareBackPress'))

    expect(screen.getByLabelText('Spreadsheet rows')).toHaveDisplayValue(SHEET)
  })
}

test('progress shows from the moment that a file is chosen', async () => {
  const { chooseFile } = await renderImport()

  await chooseFile({ size: 1, readBytes: () => new Promise(() => {}) })

  expect(screen.getByRole('heading', { name: 'Reading the rows' })).toBeOnTheScreen()
})

test('a lone Cost column is asked about and can be chosen as the price', async () => {
  const { listImportedVariants } = await previewFile('Item,Cost,Qty\nFox pin,12,4')
  expect(screen.getByText(/Is “Cost” what buyers pay/)).toBeOnTheScreen()

  await press('Price, Choose a column')
  await press('Cost, 12', 'radio')
  await press('Preview')
  await press('Add 1 variant')

  expect(await listImportedVariants()).toMatchObject([{ price: 1200, unitCost: 0 }])
})

test('a detected column can be corrected', async () => {
  const { listImportedVariants } = await previewFile('Item,Price,Qty,Packed\nFox pin,12,40,6')

  await press(/^Change columns/)
  await press('Quantity, Qty')
  await press('Packed, 6', 'radio')
  await press('Preview')
  await press('Add 1 variant')

  expect(await listImportedVariants()).toMatchObject([{ openingQty: 6 }])
})

test('a failed write keeps the preview and can be tried again', async () => {
  const { database, listImportedVariants } = await previewFile(SHEET)
  failNextWrite(database)

  await press('Add 1 variant')
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
  await press('Add 1 variant')

  expect(await listImportedVariants()).toHaveLength(1)
})

test('a closed event refuses the import with the cause', async () => {
  const { database, eventId, listImportedVariants } = await previewFile(SHEET)
  await closeEvent(database, eventId)

  await press('Add 1 variant')

  expect(screen.getByText('This event is closed. Reopen it to make changes.')).toBeOnTheScreen()
  expect(await listImportedVariants()).toEqual([])
})

test('rows past the variant limit block the import before it starts', async () => {
  const lines = Array.from({ length: MAX_VARIANTS_PER_EVENT }, (_, index) => `Pin ${index},3,1`)

  await previewFile(['Item,Price,Qty', ...lines].join('\n'))

  expect(screen.getByText(/at most 2,000 variants. Remove 1 row /)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add 2,000 variants' })).toBeDisabled()
})

test('cancelling the file picker stays on the first step', async () => {
  const { chooseFile } = await renderImport()

  await chooseFile(null)

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
})

test('a workbook gets the advice to save it as CSV', async () => {
  const { chooseFile } = await renderImport()

  await chooseFile(buildPickedFile(Buffer.from('504b03041400060008000000', 'hex')))

  expect(await screen.findByText(/save it as CSV/)).toBeOnTheScreen()
})

test('a file over the size limit is refused without being read', async () => {
  const { chooseFile } = await renderImport()
  const readBytes = jest.fn()

  await chooseFile({ size: MAX_STOCK_FILE_BYTES + 1, readBytes })

  expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen()
  expect(readBytes).not.toHaveBeenCalled()
})
