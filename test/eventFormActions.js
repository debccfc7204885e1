// Steps that the tests of the event form and of the event defaults share.
import { fireEvent, screen } from '@testing-library/react-native'
import { enterText, press, renderApp } from './renderApp'

/** Takes and returns as renderApp does. */
export async function renderNewEventForm(options) {
  const result = await renderApp(options)
  await press('Create an event')
  return result
}

export async function renderEventDetails(database) {
  await renderApp({ database })
  fireEvent.press(screen.getByText('Winter Comic Fair'))
  await press(/Event details$/)
}

export async function chooseCurrency(code) {
  await press(/^Currency,/)
  await enterText('Search by name or code', code)
  await press(new RegExp(`, ${code}$`), 'radio')
}

export async function chooseDate(label, localDate) {
  await press(new RegExp(`^${label},`))
  await enterText('Date picker', localDate)
}

export async function addDenomination(text) {
  await press('Other bill or coin')
  await enterText('Value', text)
  await press('Add')
}

export async function addPaymentLabel(text) {
  await press('Other way to pay')
  await enterText('Payment name', text)
  await press('Add')
}

export async function toggleOptions(names) {
  for (const name of names) await press(name, 'checkbox')
}
