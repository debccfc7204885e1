// Steps that browser tests and screenshot scenes share.
import { readFile } from 'node:fs/promises'

/** Clicks the visible button whose accessible name is `name` exactly, or matches it as a RegExp. */
export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function openTab(page, tabName) {
  return page.getByTestId(`tab-${tabName}`).click()
}

/** Opens an event from the Events list. The default is the open event of either sample scenario. */
export async function openEventTab(page, tabName, eventName = /^(Winter Comic Fair|The 41st)/) {
  await page.getByText(eventName).click()
  await openTab(page, tabName)
}

/** Clicks a button that opens the file picker, and picks a file that holds `text`. */
export async function chooseFile(page, buttonName, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ])
  await fileChooser.setFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(text) })
}

/** Clicks a button that exports a file, and returns the text of that file. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ])
  return readFile(await download.path(), 'utf8')
}

/** Scrolls the heading with this exact name to the top of its scroll view. */
export function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView())
}

/** Makes every later database statement fail, by blocking the messages to the SQLite worker. */
export function failDatabase(page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('SQLITE_IOERR: injected failure')
    }
  })
}
