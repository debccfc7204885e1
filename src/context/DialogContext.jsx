// Provides promise-based dialogs, and the root in which dialogs and sheets render.
import { createContext, useContext, useRef, useState } from 'react'

import Dialog from '../components/Dialog'
import { OverlayProvider } from './OverlayContext'

const DialogContext = createContext(null)

/** Sheet content reads the contexts above this provider and those of a ForwardedProvider. */
export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null)
  const resolveRef = useRef(null)
  const requestCountRef = useRef(0)

  function choose(dialogProps) {
    // A second request cancels the first, so that a double tap cannot confirm an action twice.
    resolveRef.current?.(null)
    // The key remounts the dialog, so one that follows another gets its own press guard.
    requestCountRef.current += 1
    setRequest({ key: requestCountRef.current, dialogProps })
    return new Promise((resolve) => {
      resolveRef.current = resolve
    })
  }

  async function confirm({ confirmLabel = 'Confirm', isDestructive = false, ...dialogProps }) {
    const options = [{ value: true, label: confirmLabel, isDestructive }]
    return (await choose({ ...dialogProps, options })) === true
  }

  function resolveRequest(value) {
    setRequest(null)
    resolveRef.current(value)
  }

  return (
    <DialogContext value={{ confirm, choose }}>
      <OverlayProvider>
        {children}
        {request && (
          <Dialog key={request.key} {...request.dialogProps} onResolve={resolveRequest} />
        )}
      </OverlayProvider>
    </DialogContext>
  )
}

/**
 * Returns { confirm, choose }.
 * confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) resolves to a boolean.
 * choose({ title, message, options: [{ value, label, description, isDestructive }] }) resolves to
 * the chosen value, or to null when cancelled.
 */
export function useDialog() {
  return useContext(DialogContext)
}
