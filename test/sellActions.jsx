// Steps and readings that the tests of the Sell tab share. They need installFakeClock.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { getDrawerCounts } from '../src/database/drawerRepository'
import { listSales } from '../src/database/saleRepository'
import { PRESS_GUARD_MS } from '../src/hooks/usePressGuard'
import { createOpenEvent, getRemainingQty } from './factories'
import { flushUpdates, press, renderEventTab } from './renderApp'

export const PRINT_CHIP = /^A5 Print /

/** Gives each test of the file a clock that moves only through advanceClock. */
export function installFakeClock() {
  beforeEach(() => {
    jest.clearAllMocks()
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
  const button = screen.getByRole('button', { name })
  await act(async () => {
    fireEvent.press(button)
    jest.advanceTimersByTime(50)
    fireEvent.press(button)
  })
  await flushUpdates()
}

export async function holdButton(name) {
  fireEvent(screen.getByRole('button', { name }), 'longPress')
  await flushUpdates()
}

export function switchRehearsal() {
  return press('Rehearsal', 'switch')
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
