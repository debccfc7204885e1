import { fireEvent, screen } from '@testing-library/react-native'
import { listEvents } from '../../src/database/eventRepository'
import {
  addDenomination,
  addPaymentLabel,
  chooseCurrency,
  chooseDate,
  renderNewEventForm,
  toggleOptions,
} from '../eventFormActions'
import { failNextWrite } from '../factories'
import { enterText, flushUpdates, press } from '../renderApp'

const USD_DEFAULT_NAMES = ['$0.25', '$1.00', '$5.00', '$10.00', '$20.00', '$50.00']

async function renderNamedForm(options) {
  const result = await renderNewEventForm(options)
  await enterText('Event name', 'Spring Zine Fest')
  return result
}

async function saveAndReadEvent(database) {
  await press('Save')
  const [event] = await listEvents(database)
  return event
}

describe('saving a new event', () => {
  test('stores every field', async () => {
    const { database } = await renderNamedForm()
    await enterText('Venue', ' Old Tram Depot ')
    await chooseDate('Start date', '2099-03-13')
    await chooseDate('End date', '2099-03-14')
    await enterText('Selling hours per day', '7,5')
    await toggleOptions(['$0.25', '$100.00', 'Venmo'])
    await addDenomination('0,50')
    await addPaymentLabel('Ko-fi')

    expect(await saveAndReadEvent(database)).toMatchObject({
      name: 'Spring Zine Fest',
      venue: 'Old Tram Depot',
      startDate: '2099-03-13',
      endDate: '2099-03-14',
      sellingHoursPerDay: 7.5,
      currency: 'USD',
      denominations: [50, 100, 500, 1000, 2000, 5000, 10000],
      paymentLabels: ['Venmo', 'Ko-fi'],
      status: 'planning',
    })
  })

  test('replaces the form with the hub, so Back leads to the list', async () => {
    await renderNamedForm()

    await press('Save')
    expect(await screen.findByTestId('tab-Stock')).toBeSelected()

    await press('Back')
    expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen()
    expect(screen.getByText('Spring Zine Fest')).toBeOnTheScreen()
  })

  test('twice in a row creates one event', async () => {
    const { database } = await renderNamedForm()
    const saveButton = screen.getByRole('button', { name: 'Save' })

    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
    await flushUpdates()

    expect(await listEvents(database)).toHaveLength(1)
  })

  test('keeps the input when the write fails, and works on the next try', async () => {
    const { database } = await renderNamedForm()
    failNextWrite(database)

    expect(await saveAndReadEvent(database)).toBeUndefined()
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Spring Zine Fest')

    expect(await saveAndReadEvent(database)).toMatchObject({ name: 'Spring Zine Fest' })
  })

  test('is not skipped by Back without a question', async () => {
    await renderNamedForm()

    await press('Back')
    await press('Keep editing')

    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Spring Zine Fest')
  })
})

describe('validation', () => {
  test.each([
    ['Event name', '   ', 'Enter a name'],
    ['Event name', 'x'.repeat(61), 'Use 60 characters or fewer'],
    ['Venue', 'x'.repeat(61), 'Use 60 characters or fewer'],
    ['Selling hours per day', '24.5', 'Enter hours from 0 to 24'],
    ['Selling hours per day', '-1', 'Enter hours from 0 to 24'],
    ['Selling hours per day', '', 'Enter hours from 0 to 24'],
  ])('%s "%s" is refused under its field', async (label, text, expectedMessage) => {
    const { database } = await renderNamedForm()
    await enterText(label, text)

    expect(await saveAndReadEvent(database)).toBeUndefined()
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expectedMessage)
  })

  test.each([
    ['2099-03-12', 'The end date cannot be before the start date'],
    ['2100-03-14', 'An event can last at most 366 days'],
  ])('the end date %s is refused as soon as it is chosen', async (endDate, expectedMessage) => {
    const { database } = await renderNamedForm()
    await chooseDate('Start date', '2099-03-13')

    await chooseDate('End date', endDate)

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
    expect(await saveAndReadEvent(database)).toBeUndefined()
  })

  test('every invalid field shows its message at once', async () => {
    await renderNewEventForm()
    await enterText('Selling hours per day', 'all day')
    await chooseDate('End date', '2001-01-01')

    await press('Save')

    for (const message of [/^Enter a name/, /^Enter hours/, /^The end date cannot/]) {
      expect(screen.getByText(message)).toBeOnTheScreen()
    }
  })

  test('at least one denomination is required', async () => {
    const { database } = await renderNamedForm()
    await toggleOptions(USD_DEFAULT_NAMES)

    expect(await saveAndReadEvent(database)).toBeUndefined()
    expect(screen.getByText('Choose at least one bill or coin')).toBeOnTheScreen()
    expect(screen.getByText('Not saved. Check the marked fields below.')).toBeOnTheScreen()
  })

  test('a twenty-first denomination is refused', async () => {
    await renderNewEventForm()
    for (let cents = 30; cents < 45; cents++) await addDenomination(`0.${cents}`)

    expect(screen.getByText('Use 20 bills and coins or fewer')).toBeOnTheScreen()
  })

  test.each([
    ['20', 'Each bill or coin can be listed only once'],
    ['0', 'Enter an amount above 0'],
    ['10000.01', 'Enter 10,000.00 or less'],
  ])('the denomination "%s" is refused and stays typed', async (text, expectedMessage) => {
    await renderNewEventForm()

    await addDenomination(text)

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
    expect(screen.getByLabelText('Value')).toHaveDisplayValue(text)
  })

  test.each([
    ['card', 'Each payment method can be listed only once'],
    [' ', 'Enter a name'],
    ['x'.repeat(21), 'Use 20 characters or fewer'],
  ])('the payment label "%s" is refused', async (text, expectedMessage) => {
    await renderNewEventForm()
    await toggleOptions(['Card'])

    await addPaymentLabel(text)

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
  })

  test('no fifth payment label can be added', async () => {
    await renderNewEventForm()

    await toggleOptions(['Card', 'Venmo', 'Cash App', 'Zelle'])

    expect(screen.getByRole('checkbox', { name: 'PayPal' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Other way to pay' })).toBeDisabled()
  })
})

describe('the currency', () => {
  test.each([
    ['PHP', 'PHP'],
    [null, 'USD'],
    ['XXX', 'USD'],
  ])('defaults from the locale currency %s to %s', async (currencyCode, expectedCode) => {
    const getLocale = () => ({ currencyCode, regionCode: null })
    const { database } = await renderNamedForm({ services: { getLocale } })

    expect(await saveAndReadEvent(database)).toMatchObject({ currency: expectedCode })
  })

  test('brings its own denominations and decimals', async () => {
    const { database } = await renderNamedForm()

    await chooseCurrency('JPY')

    expect(await saveAndReadEvent(database)).toMatchObject({
      currency: 'JPY',
      currencyExponent: 0,
      denominations: [50, 100, 500, 1000, 5000, 10000],
    })
  })

  test('search says when nothing matches', async () => {
    await renderNewEventForm()
    await press(/^Currency,/)

    await enterText('Search by name or code', 'doubloon')

    expect(screen.getByText('No such currency')).toBeOnTheScreen()
  })
})
