// Wraps a database write with a pending state and a message for the vendor when it fails.
import { useRef, useState } from 'react'
import { useDatabase } from '../context/DatabaseContext'
import { useSnackbar } from '../context/SnackbarContext'
import { describeWriteError } from '../domain/RuleError'

/**
 * Returns { run, isPending, errorMessage, clearError } for a form or sheet that shows errorMessage.
 * run(...args) calls writeFunction(database, ...args) and never rejects. It resolves to
 * { isSaved: true, value }, or to { isSaved: false, error } when the write failed, or to
 * { isSaved: false } for a double tap: a call while one with equal arguments is pending.
 */
export function useMutation(writeFunction) {
  const database = useDatabase()
  const pendingKeys = useRef(new Set())
  const [isPending, setIsPending] = useState(false)
  const [errorMessage, setErrorMessage] = useState(null)

  async function run(...args) {
    const key = JSON.stringify(args)
    if (pendingKeys.current.has(key)) return { isSaved: false }
    pendingKeys.current.add(key)
    setIsPending(true)
    setErrorMessage(null)
    const result = await writeFunction(database, ...args).then(
      (value) => ({ isSaved: true, value }),
      (error) => ({ isSaved: false, error }),
    )
    pendingKeys.current.delete(key)
    setIsPending(pendingKeys.current.size > 0)
    if (result.error) setErrorMessage(describeWriteError(result.error))
    return result
  }

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(null) }
}

/** Returns `run` of useMutation for a one-tap action. A failure is shown in the snackbar. */
export function useAction(writeFunction) {
  const { run } = useMutation(writeFunction)
  const showSnackbar = useSnackbar()

  return async function runAction(...args) {
    const result = await run(...args)
    if (result.error) showSnackbar({ message: describeWriteError(result.error), tone: 'danger' })
    return result
  }
}
