// Provides the checkout store, and apart from it the values that every sale changes.
import { createContext, useContext, useSyncExternalStore } from 'react'
import { ForwardedProvider } from '../../context/OverlayContext'
import { priceCart } from '../../domain/cart'

const StoreContext = createContext(null)
const RegisterContext = createContext(null)

export function CheckoutProvider({ store, register, children }) {
  return (
    <ForwardedProvider context={StoreContext} value={store}>
      <ForwardedProvider context={RegisterContext} value={register}>
        {children}
      </ForwardedProvider>
    </ForwardedProvider>
  )
}

export function useCheckoutStore() {
  return useContext(StoreContext)
}

/** selector must return a primitive or a part of the state, never a new object. */
export function useCheckoutState(selector) {
  const store = useCheckoutStore()
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()))
}

/** Returns the result of useCreateRegister. */
export function useRegister() {
  return useContext(RegisterContext)
}

/** Returns { cart, totals }, with totals as priceCart gives them. */
export function usePricedCart() {
  const { dealsByVariantId } = useRegister()
  const cart = useCheckoutState((state) => state.cart)
  return { cart, totals: priceCart(cart, dealsByVariantId) }
}
