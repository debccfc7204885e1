// Provides the event that the screens below belong to, and its money formatters.
import { createContext, useContext } from 'react'
import { createMoneyFormat } from '../domain/moneyFormat'
import { ForwardedProvider } from './OverlayContext'

const EventContext = createContext(null)

export function EventProvider({ event, children }) {
  const { currency, currencyExponent } = event
  const money = createMoneyFormat({ currency, currencyExponent })
  const isClosed = event.status === 'closed'
  return (
    <ForwardedProvider context={EventContext} value={{ event, money, isClosed }}>
      {children}
    </ForwardedProvider>
  )
}

/** Returns { event, money, isClosed }. */
export function useEvent() {
  return useContext(EventContext)
}
