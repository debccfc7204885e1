// Steps that browser tests and screenshot scenes share.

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
