// Mounts the whole app on a real SQLite database, and drives it by role and label as a vendor would.
import { setTimeout as waitForTimeout } from 'node:timers/promises'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../App'
import { createTestDatabase } from './factories'
import { createFakeServices } from './fakeServices'
import { listBareStrings } from './hostTree'
import { waitForDialogGuard } from './dialogGuard'

/**
 * Runs pending promises, which includes every queued database operation, then the work that they
 * defer with a real zero timeout, and the resulting renders.
 */
export async function flushUpdates() {
  await act(async () => {
    await new Promise((resolve) => setImmediate(resolve))
    await waitForTimeout(0)
  })
}

// A phone throws on a string outside Text, and the test renderer accepts it.
async function flushAndCheckRender() {
  await flushUpdates()
  const bareStrings = listBareStrings()
  if (bareStrings.length > 0) {
    throw new Error(`Strings rendered outside Text: ${JSON.stringify(bareStrings)}`)
  }
}

/** Mounts the app on the connection of `database`, or on an empty one. Returns { database, services }. */
export async function renderApp({ database, services: overrides } = {}) {
  const appDatabase = database ?? (await createTestDatabase())
  const services = createFakeServices({
    openDatabase: async () => appDatabase.connection,
    ...overrides,
  })
  render(<App services={services} />)
  await screen.findByRole('heading', { name: 'Events' })
  await flushAndCheckRender()
  return { database: appDatabase, services }
}

/** Presses the control whose accessible name matches, then waits for the work that it starts. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name })
  await waitForDialogGuard(control)
  fireEvent.press(control)
  await flushAndCheckRender()
}

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await flushAndCheckRender()
}

/** Tabs are found by test id because their role and label differ between iOS and Android. */
export async function openTab(tabName) {
  fireEvent.press(await screen.findByTestId(`tab-${tabName}`))
  await flushAndCheckRender()
}

/** Mounts the app and opens a tab of the named event. Returns as renderApp does. */
export async function renderEventTab(tabName, { eventName = 'Winter Comic Fair', ...options }) {
  const result = await renderApp(options)
  fireEvent.press(await screen.findByText(eventName))
  await openTab(tabName)
  return result
}
