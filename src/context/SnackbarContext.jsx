// Provides showSnackbar. A new message replaces the visible one.
import { createContext, useContext, useState } from 'react'

import Snackbar from '../components/Snackbar'

const SnackbarContext = createContext(null)

/** Mount it above DialogProvider, so that messages show over sheets. */
export function SnackbarProvider({ children }) {
  const [{ sequence, snackbarProps }, setState] = useState({ sequence: 0, snackbarProps: null })

  function showSnackbar(nextProps) {
    setState((state) => ({ sequence: state.sequence + 1, snackbarProps: nextProps }))
  }

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbarProps && (
        <Snackbar key={sequence} {...snackbarProps} onDismiss={() => showSnackbar(null)} />
      )}
    </SnackbarContext>
  )
}

/**
 * Returns showSnackbar({ message, tone, actionLabel, onAction }).
 * tone is 'info', 'success', 'warning' or 'danger'.
 */
export function useSnackbar() {
  return useContext(SnackbarContext)
}
