import { EMPTY_CART } from './cart'
import { getUnsavedQty, INITIAL_CHECKOUT, reduceCheckout } from './checkout'
import { EMPTY_TENDER } from './tender'

const PRINT = { id: 'print', variantId: 'print', name: 'Print', unitPrice: 1000 }
const PIN = { id: 'pin', variantId: 'pin', name: 'Pin', unitPrice: 800 }
const PRINT_CART = { lines: [{ ...PRINT, qty: 1 }], typedTotal: null }
const PIN_CART = { lines: [{ ...PIN, qty: 1 }], typedTotal: null }
const FIVE = { tenderedCounts: { 500: 1 }, paymentLabel: null }
const NOW = 1234

const setQty = (item, qty = 1) => ({ type: 'qtyChanged', item, qty })
const OFFER_FIVE = { type: 'tenderChanged', tender: FIVE }
const SUBMIT = { type: 'saleSubmitted', unsavedSale: { id: 'sale', cart: PRINT_CART } }
const SAVE = { type: 'saleSaved', sale: { id: 'sale' } }
const FAIL = { type: 'saleFailed', saleId: 'sale', errorMessage: 'Failed' }
const UNDO = { type: 'saleUndone', saleId: 'sale', cart: PRINT_CART }
const REOPEN = { type: 'saleReopened', saleId: 'sale' }

function reduceAll(...actions) {
  return actions.map((action) => ({ ...action, now: NOW })).reduce(reduceCheckout, INITIAL_CHECKOUT)
}

describe('the cart', () => {
  test('a line keeps its index when its quantity changes', () => {
    const { cart } = reduceAll(setQty(PRINT), setQty(PIN), setQty(PRINT, 3))

    expect(cart.lines).toMatchObject([{ id: 'print', qty: 3 }, { id: 'pin' }])
  })

  test('a quantity stops at 9,999', () => {
    expect(reduceAll(setQty(PRINT, 10_000)).cart.lines[0].qty).toBe(9_999)
  })

  test('removing the last line clears the tender', () => {
    const state = reduceAll(setQty(PRINT), OFFER_FIVE, setQty(PRINT, 0))

    expect(state).toMatchObject({ cart: EMPTY_CART })
    expect(state.tender).toEqual(EMPTY_TENDER)
  })

  test('another item keeps the bills and drops the method', () => {
    const tender = { ...FIVE, paymentLabel: 'Card' }

    const state = reduceAll(setQty(PRINT), { type: 'tenderChanged', tender }, setQty(PIN))

    expect(state.tender).toEqual(FIVE)
  })

  test('another item drops a warning with its bills', () => {
    const state = reduceAll(setQty(PRINT), { type: 'shortfallFound', tender: FIVE }, setQty(PIN))

    expect([state.tender, state.isWarningShown]).toEqual([EMPTY_TENDER, false])
  })

  test('another item resets a typed total', () => {
    const state = reduceAll(setQty(PRINT), { type: 'totalTyped', typedTotal: 500 }, setQty(PIN))

    expect(state.cart.typedTotal).toBeNull()
  })

  test('a stock change reprices lines, removes missing variants and keeps custom items', () => {
    const customItem = { id: 'custom', variantId: null, name: 'Sketch', unitPrice: 3000 }
    const variant = { id: 'print', productName: 'Print', label: 'Print', price: 900 }
    const stockChange = { type: 'stockChanged', variantsById: new Map([['print', variant]]) }

    const { cart } = reduceAll(setQty(PRINT, 2), setQty(PIN), setQty(customItem), stockChange)

    expect(cart.lines).toMatchObject([{ id: 'print', unitPrice: 900, qty: 2 }, customItem])
  })

  test('a stock change that affects no line returns the same state', () => {
    const variant = { id: 'print', productName: 'Print', label: 'Print', price: 1000 }
    const state = reduceAll(setQty(PRINT))
    const variantsById = new Map([['print', variant]])

    expect(reduceCheckout(state, { type: 'stockChanged', variantsById })).toBe(state)
  })
})

describe('a submitted sale', () => {
  test('leaves the cart and counts as unsaved', () => {
    const state = reduceAll(setQty(PRINT), OFFER_FIVE, SUBMIT)

    expect([state.cart, state.tender]).toEqual([EMPTY_CART, EMPTY_TENDER])
    expect(getUnsavedQty(state, 'print')).toBe(1)
  })

  test('becomes an expanded result that guards against a double tap', () => {
    expect(reduceAll(SUBMIT, SAVE)).toMatchObject({
      unsavedSales: [],
      lastSale: { cart: PRINT_CART, savedAt: NOW, isExpanded: true },
      controlsChangedAt: NOW,
    })
  })

  test('becomes a strip, with no guard, when the next cart has started', () => {
    expect(reduceAll(SUBMIT, setQty(PIN), SAVE)).toMatchObject({
      cart: PIN_CART,
      lastSale: { isExpanded: false },
      controlsChangedAt: null,
    })
  })

  test('is reported once when a retry saves it twice', () => {
    const state = reduceAll(SUBMIT, SAVE)

    expect(reduceCheckout(state, { ...SAVE, now: NOW + 1 })).toBe(state)
  })

  test('keeps its error until it is retried', () => {
    const retry = { type: 'saleRetried', saleId: 'sale' }

    expect(reduceAll(SUBMIT, FAIL, setQty(PIN)).unsavedSales[0].errorMessage).toBe('Failed')
    expect(reduceAll(SUBMIT, FAIL, retry).unsavedSales[0].errorMessage).toBeNull()
  })

  test('reopens only into an empty cart', () => {
    expect(reduceAll(SUBMIT, FAIL, REOPEN)).toMatchObject({ cart: PRINT_CART, unsavedSales: [] })
    expect(reduceAll(SUBMIT, FAIL, setQty(PIN), REOPEN).unsavedSales).toHaveLength(1)
  })
})

describe('the last sale', () => {
  test('returns to an empty cart once, however often it is undone', () => {
    expect(reduceAll(SUBMIT, SAVE, UNDO, UNDO)).toMatchObject({ cart: PRINT_CART, lastSale: null })
  })

  test('leaves the next cart alone when it is undone', () => {
    expect(reduceAll(SUBMIT, SAVE, setQty(PIN), UNDO).cart).toEqual(PIN_CART)
  })

  test('closes its Edit bills sheet when it is undone', () => {
    const openSheet = { type: 'sheetOpened', sheetName: 'editBills' }

    expect(reduceAll(SUBMIT, SAVE, openSheet, UNDO).sheetName).toBeNull()
  })

  test('ignores the payment of another sale', () => {
    const state = reduceAll(SUBMIT, SAVE, { type: 'paymentUpdated', sale: { id: 'earlier' } })

    expect(state.lastSale.sale.id).toBe('sale')
  })
})
