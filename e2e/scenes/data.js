// Screenshot scenes of stock import, restore and the CSV menu.
import fs from 'node:fs'
import path from 'node:path'
import { chooseFile, clickButton, downloadFile, openEventTab } from '../actions'

const FIXTURE_DIRECTORY = path.join(__dirname, '..', '..', 'test', 'fixtures')
const BACKUP_TEXT = fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'version1', 'backup.json'), 'utf8')
const SHEET = `Item,Variant,Category,Price,Unit cost,Qty
Heron at Dusk,A5 Print,Prints,10,1.80,20
Heron at Dusk,A3 Print,Prints,25,4.50,10
Moth Garden,A5 Print,Prints,10,1.80,20
"Limited edition holographic moon rabbit charm with a gold star clasp and bell",,Charms,10000,3,9999
Fox pin,,Pins,ask me,2,15
,,,4,,
Owl pin,,Pins,12,2,a few
Total,,,,,10044`

async function openImport(page) {
  await openEventTab(page, 'Stock')
  await clickButton(page, 'More stock actions')
  await clickButton(page, 'Import from a spreadsheet')
}

async function chooseSheet(page, text) {
  await openImport(page)
  await chooseFile(page, 'Choose a file', text)
}

async function openRestore(page) {
  await clickButton(page, 'Settings')
  await clickButton(page, /^Restore a backup/)
}

async function chooseBackup(page, text) {
  await openRestore(page)
  await chooseFile(page, 'Choose a file', text)
}

/** Backs up, records one more sale, and opens the preview of that backup. */
async function chooseOlderBackup(page) {
  await clickButton(page, 'Settings')
  const text = await downloadFile(page, /^Back up everything/)
  await clickButton(page, 'Back')
  await openEventTab(page, 'Sell')
  await page
    .getByRole('button', { name: /\d left$/ })
    .first()
    .click()
  await clickButton(page, /^Card/)
  await page.getByRole('button', { name: /^Undo/ }).waitFor()
  await clickButton(page, 'Back')
  await chooseBackup(page, text)
}

export const scenes = [
  { name: 'import-start', sample: true, run: openImport },
  {
    name: 'import-paste',
    sample: true,
    async run(page) {
      await openImport(page)
      await clickButton(page, 'Paste rows')
      await page.getByLabel('Spreadsheet rows').fill(SHEET)
    },
  },
  { name: 'import-preview', sample: true, run: (page) => chooseSheet(page, SHEET) },
  {
    name: 'import-problems',
    sample: true,
    async run(page) {
      await chooseSheet(page, SHEET)
      await page.getByRole('radio', { name: /^Problems/ }).click()
    },
  },
  {
    name: 'import-columns',
    sample: true,
    run: (page) => chooseSheet(page, SHEET.replace('Price,Unit cost', 'Cost,Weight')),
  },
  {
    name: 'import-column-picker',
    sample: true,
    async run(page) {
      await chooseSheet(page, SHEET)
      await clickButton(page, /^Change columns/)
      await clickButton(page, /^Quantity/)
    },
  },
  { name: 'import-refused', sample: true, run: (page) => chooseSheet(page, '%PDF-1.7') },
  { name: 'restore-start', sample: false, run: openRestore },
  {
    name: 'restore-checking',
    sample: false,
    async run(page) {
      await page.evaluate(() => {
        Blob.prototype.arrayBuffer = () => new Promise(() => {})
      })
      await chooseBackup(page, BACKUP_TEXT)
    },
  },
  { name: 'restore-preview', sample: false, run: (page) => chooseBackup(page, BACKUP_TEXT) },
  {
    name: 'restore-done',
    sample: false,
    async run(page) {
      await chooseBackup(page, BACKUP_TEXT)
      await clickButton(page, 'Restore')
      await page.getByText(/^Restored/).waitFor()
    },
  },
  { name: 'restore-existing', sample: true, run: chooseOlderBackup },
  {
    name: 'restore-replace',
    sample: true,
    async run(page) {
      await chooseOlderBackup(page)
      await clickButton(page, 'Restore')
    },
  },
  {
    name: 'restore-refused',
    sample: false,
    run: (page) => chooseBackup(page, BACKUP_TEXT.replace('"total": 1000', '"total": 900')),
  },
  {
    name: 'csv-menu',
    sample: true,
    async run(page) {
      await clickButton(page, 'Year in numbers')
      await clickButton(page, /^Export \d+ as CSV$/)
    },
  },
]
