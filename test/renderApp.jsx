// Mounts the whole app on a real SQLite database, and drives it by role and label as a vendor would.
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../App'
import { createTestDatabase } from './factories'
import { createFakeServices } from './fakeServices'

/** Runs pending promises, which includes every queued database operation, and the resulting renders. */
export function flushUpdates() {
  return act(() => new Promise((resolve) => setImmediate(resolve)))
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
  await flushUpdates()
  return { database: appDatabase, services }
}

/** Presses the control whose accessible name matches, then waits for the work that it starts. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await flushUpdates()
}

/** Tabs are found by test id because their role and label differ between iOS and Android. */
export async function openTab(tabName) {
  fireEvent.press(await screen.findByTestId(`tab-${tabName}`))
  await flushUpdates()
}

/** Mounts the app and opens a tab of the named event. Returns as renderApp does. */
export async function renderEventTab(tabName, { eventName = 'Winter Comic Fair', ...options }) {
  const result = await renderApp(options)
  fireEvent.press(await screen.findByText(eventName))
  await openTab(tabName)
  return result
}
