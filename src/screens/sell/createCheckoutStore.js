// Holds the checkout state outside React, so that a tap re-renders only the components that select it.
import { INITIAL_CHECKOUT, reduceCheckout } from '../../domain/checkout'

/** dispatch is synchronous, so the second press of a double tap sees the effect of the first. */
export function createCheckoutStore() {
  const listeners = new Set()
  let state = INITIAL_CHECKOUT

  function dispatch(action) {
    const nextState = reduceCheckout(state, { ...action, now: Date.now() })
    if (nextState === state) return
    state = nextState
    listeners.forEach((listener) => listener())
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { dispatch, subscribe, getState: () => state }
}
