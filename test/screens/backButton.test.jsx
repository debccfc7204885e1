import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { listEvents } from '../../src/database/eventRepository'
import { createOpenEvent } from '../factories'
import { enterText, flushUpdates, press, renderApp, renderEventTab } from '../renderApp'

const backListeners = new Set()

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener)
    return { remove: () => backListeners.delete(listener) }
  })
})
afterEach(() => jest.restoreAllMocks())

/** Calls the listeners newest first, as Android does. Returns whether the app handled the press. */
async function pressBackButton() {
  let isHandled
  act(() => {
    isHandled = [...backListeners].reverse().some((listener) => listener())
  })
  await flushUpdates()
  return isHandled
}

async function renderTab(tabName) {
  const { database } = await createOpenEvent()
  return renderEventTab(tabName, { database })
}

async function renderEditedProductForm() {
  await renderTab('Stock')
  await press('Add a product')
  await enterText('Name', 'Fern Study')
}

test('on Events the press is left to the system', async () => {
  await renderApp()

  expect(await pressBackButton()).toBe(false)
})

test('on any tab it leaves the event', async () => {
  await renderTab('Queues')

  await pressBackButton()

  expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen()
})

test('it closes a sheet and stays on the screen', async () => {
  await renderTab('Stock')
  await press('More stock actions')

  await pressBackButton()

  expect(screen.queryByText('Import from a spreadsheet')).toBeNull()
  expect(screen.getByRole('button', { name: 'More stock actions' })).toBeOnTheScreen()
})

test('it cancels a dialog', async () => {
  const { database } = await renderTab('Stock')
  await press(/Event details$/)
  await press('Delete event')

  await pressBackButton()

  expect(screen.getByRole('button', { name: 'Delete event' })).toBeOnTheScreen()
  expect(await listEvents(database)).toHaveLength(1)
})

test('a second press on a form with edits keeps them', async () => {
  await renderEditedProductForm()

  await pressBackButton()
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
  await pressBackButton()

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fern Study')
})

test('discarding the edits returns to the event', async () => {
  await renderEditedProductForm()

  await pressBackButton()
  await press('Discard')

  expect(screen.getByRole('button', { name: 'More stock actions' })).toBeOnTheScreen()
})

test('with items in the cart it asks before leaving the event', async () => {
  await renderTab('Sell')
  await press(/^A5 Print /)

  await pressBackButton()

  expect(screen.getByText('Leave this sale?')).toBeOnTheScreen()
})
