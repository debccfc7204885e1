// The state of the Sell tab as one pure reducer: the cart, its tender, and the sales before it.
import { EMPTY_CART, getLineQty, isCartEmpty, refreshCart, setLineQty } from './cart'
import { sumBy } from './collections'
import { EMPTY_TENDER } from './tender'

export const INITIAL_CHECKOUT = {
  cart: EMPTY_CART,
  tender: EMPTY_TENDER,
  isWarningShown: false,
  // [{ id, cart, totals, payment, drawerCounts, errorMessage }]; errorMessage is null while saving.
  unsavedSales: [],
  // { sale, cart, drawerCounts, savedAt, isExpanded }; drawerCounts precede the sale.
  lastSale: null,
  sheetName: null,
  // When a press last replaced the controls under the finger. Null after a press on a chip.
  controlsChangedAt: null,
}

function collapseLastSale(state) {
  if (!state.lastSale?.isExpanded) return state
  return { ...state, lastSale: { ...state.lastSale, isExpanded: false } }
}

/**
 * Keeps the bills already taken, but not those under a shortfall warning: the vendor taps that bill
 * again for the new total, which would count it twice. A payment method must be chosen again.
 */
function replaceCart(state, cart) {
  const keepsBills = !isCartEmpty(cart) && !state.isWarningShown
  const tender = keepsBills ? { ...state.tender, paymentLabel: null } : EMPTY_TENDER
  return { ...collapseLastSale(state), cart, tender, isWarningShown: false }
}

function removeLastSale(state, saleId) {
  if (state.lastSale?.sale.id !== saleId) return state
  const sheetName = state.sheetName === 'editBills' ? null : state.sheetName
  return { ...state, lastSale: null, sheetName }
}

function replaceTender(state, tender) {
  return { ...state, tender, isWarningShown: false }
}

function markControlsChanged(state, now) {
  return { ...state, controlsChangedAt: now }
}

function findUnsavedSale(state, saleId) {
  return state.unsavedSales.find((sale) => sale.id === saleId)
}

function removeUnsavedSale(state, saleId) {
  return { ...state, unsavedSales: state.unsavedSales.filter((sale) => sale.id !== saleId) }
}

function updateUnsavedSale(state, saleId, fields) {
  const unsavedSales = state.unsavedSales.map((sale) =>
    sale.id === saleId ? { ...sale, ...fields } : sale,
  )
  return { ...state, unsavedSales }
}

/** A result that arrives during the next sale must not block the presses of that sale. */
function markResultShown(state, now) {
  return isCartEmpty(state.cart) ? markControlsChanged(state, now) : state
}

const REDUCERS = {
  qtyChanged: (state, { item, qty }) => ({
    ...replaceCart(state, setLineQty(state.cart, item, qty)),
    controlsChangedAt: null,
  }),
  totalTyped: (state, { typedTotal }) => replaceCart(state, { ...state.cart, typedTotal }),
  cartCleared: (state, { now }) => markControlsChanged(replaceCart(state, EMPTY_CART), now),
  stockChanged(state, { variantsById }) {
    const cart = refreshCart(state.cart, variantsById)
    return cart === state.cart ? state : replaceCart(state, cart)
  },

  tenderChanged: (state, { tender }) => replaceTender(state, tender),
  tenderCleared: (state, { now }) => markControlsChanged(replaceTender(state, EMPTY_TENDER), now),
  confirmationRequested: (state, { tender, now }) =>
    markControlsChanged(replaceTender(state, tender), now),
  shortfallFound: (state, { tender, now }) =>
    markControlsChanged({ ...state, tender, isWarningShown: true }, now),

  saleSubmitted: (state, { unsavedSale }) => ({
    ...replaceCart(state, EMPTY_CART),
    unsavedSales: [...state.unsavedSales, { ...unsavedSale, errorMessage: null }],
  }),
  saleRetried: (state, { saleId }) => updateUnsavedSale(state, saleId, { errorMessage: null }),
  saleFailed: (state, { saleId, payment, errorMessage, now }) =>
    markResultShown(updateUnsavedSale(state, saleId, { payment, errorMessage }), now),
  saleSaved(state, { sale, now }) {
    const unsavedSale = findUnsavedSale(state, sale.id)
    if (!unsavedSale) return state
    const { cart, drawerCounts } = unsavedSale
    const lastSale = { sale, cart, drawerCounts, savedAt: now, isExpanded: isCartEmpty(state.cart) }
    return markResultShown({ ...removeUnsavedSale(state, sale.id), lastSale }, now)
  },
  saleReopened(state, { saleId, now }) {
    const unsavedSale = findUnsavedSale(state, saleId)
    if (!unsavedSale || !isCartEmpty(state.cart)) return state
    return markControlsChanged(replaceCart(removeUnsavedSale(state, saleId), unsavedSale.cart), now)
  },
  saleDiscarded: (state, { saleId }) => removeUnsavedSale(state, saleId),

  paymentUpdated(state, { sale, now }) {
    if (state.lastSale?.sale.id !== sale.id) return state
    return markResultShown({ ...state, lastSale: { ...state.lastSale, sale } }, now)
  },
  saleUndone(state, { saleId, cart, now }) {
    const nextState = removeLastSale(state, saleId)
    return isCartEmpty(state.cart)
      ? markControlsChanged(replaceCart(nextState, cart), now)
      : nextState
  },
  resultCollapsed: collapseLastSale,

  sheetOpened: (state, { sheetName }) => ({ ...state, sheetName }),
  sheetClosed: (state, { now }) => markControlsChanged({ ...state, sheetName: null }, now),
}

/** action is { type, now, ...fields }, where type is a key of REDUCERS and now is epoch milliseconds. */
export function reduceCheckout(state, action) {
  return REDUCERS[action.type](state, action)
}

/** Returns the units of a variant in sales that the stored remaining quantity does not count yet. */
export function getUnsavedQty(state, variantId) {
  return sumBy(state.unsavedSales, (sale) => getLineQty(sale.cart, variantId))
}
