// Steps and readings that the tests of the Sell tab share. They need setUpSellTests.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState, Dimensions } from 'react-native'
import { getDrawerCounts } from '../src/database/drawerRepository'
import { PRESS_GUARD_MS } from '../src/hooks/usePressGuard'
import { createOpenEvent, createVariant, getRemainingQty } from './factories'
import { listSales } from './queries'
import { flushUpdates, press, renderEventTab } from './renderApp'

export const PRINT_CHIP = /^A5 Print /
export const STICKER_CHIP = /^Sticker Frog /
export const CART_BUTTON = /^Cart: /

export function setWindowSize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 }
  Dimensions.set({ window: size, screen: size })
}

/** Gives each test of the file a phone-sized window and a clock that advanceClock moves. */
export function setUpSellTests() {
  beforeEach(() => {
    jest.clearAllMocks()
    setWindowSize(390, 844)
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] })
  })
  afterEach(() => jest.useRealTimers())
}

export async function advanceClock(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs))
  await flushUpdates()
}

/** Moves the time with no timer firing, as a suspended app sees it, then returns to the foreground. */
export async function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs)
  const { calls, results } = AppState.addEventListener.mock
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener)
  act(() => listeners.forEach((listener) => listener('active')))
  await flushUpdates()
}

/** Presses each button in turn, slowly enough that none counts as half of a double tap. */
export async function pressInTurn(...names) {
  for (const name of names) {
    await advanceClock(PRESS_GUARD_MS)
    await press(name)
  }
}

/** Presses one button twice, 50 ms apart, with no database work completing in between. */
export async function pressTwice(name) {
  const button = getButton(name)
  await act(async () => {
    fireEvent.press(button)
    jest.advanceTimersByTime(50)
    fireEvent.press(button)
  })
  await flushUpdates()
}

export async function holdButton(name) {
  fireEvent(getButton(name), 'longPress')
  await flushUpdates()
}

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

export function switchRehearsal() {
  return press('Rehearsal', 'switch')
}

/** A seed for renderSell: the 4.00 variant of STICKER_CHIP. */
export function createSticker({ database, eventId }) {
  const sticker = { productName: 'Sticker', label: 'Frog', category: 'Stickers', price: 400 }
  return createVariant(database, eventId, sticker)
}

/**
 * Opens Sell on createOpenEvent(options), after seed(fixture) when it is given. Returns the fixture
 * with services, and with readers of the stored sales, drawer and remaining quantity.
 */
export async function renderSell({ seed, ...options } = {}) {
  const fixture = await createOpenEvent(options)
  const { database, eventId, variant } = fixture
  await seed?.(fixture)
  const { services } = await renderEventTab('Sell', { database })
  return {
    ...fixture,
    services,
    getSales: () => listSales(database, eventId),
    getDrawer: () => getDrawerCounts(database, eventId),
    getRemaining: () => getRemainingQty(database, variant),
  }
}
