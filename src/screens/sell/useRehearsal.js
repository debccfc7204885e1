// Runs the Rehearsal switch: restores it, stores each use, and switches it off when a rule says so.
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { loadRehearsal, storeRehearsal } from '../../database/rehearsalStorage'
import { createRehearsal, getRehearsalEndReason } from '../../domain/rehearsal'
import { describeWriteError } from '../../domain/RuleError'
import { createCheckoutStore } from './createCheckoutStore'

const IDLE_CHECK_INTERVAL_MS = 1000

/**
 * Returns { isLoaded, store, endReason, setIsOn, dismissEndReason }. store is null while Rehearsal
 * is off. Each rehearsal has its own, so that a practice cart can never become a real sale.
 * realStore is the checkout store that a rehearsal hides.
 */
export function useRehearsal(realStore) {
  const { event } = useEvent()
  const showSnackbar = useSnackbar()
  const [state, setState] = useState({ isLoaded: false, store: null, endReason: null })
  // A ref, because every tap changes lastUsedAt and must not re-render the screen.
  const rehearsalRef = useRef(null)
  const { store } = state

  function saveRehearsal(rehearsal) {
    rehearsalRef.current = rehearsal
    storeRehearsal(rehearsal).catch((error) =>
      showSnackbar({ message: describeWriteError(error), tone: 'danger' }),
    )
  }

  function stopRehearsal(endReason) {
    saveRehearsal(null)
    setState({ isLoaded: true, store: null, endReason })
  }

  function setIsOn(isOn) {
    if (!isOn) {
      stopRehearsal(null)
    } else if (realStore.getState().unsavedSales.length > 0) {
      showSnackbar({ message: 'Save or discard the unsaved sale first', tone: 'warning' })
    } else {
      saveRehearsal(createRehearsal(event, Date.now()))
      setState({ isLoaded: true, store: createCheckoutStore(), endReason: null })
    }
  }

  const stopIfEnded = useEffectEvent(() => {
    const rehearsal = rehearsalRef.current
    const endReason = rehearsal && getRehearsalEndReason(rehearsal, event, Date.now())
    if (endReason) stopRehearsal(endReason)
  })

  const recordUse = useEffectEvent(() => {
    if (rehearsalRef.current) saveRehearsal({ ...rehearsalRef.current, lastUsedAt: Date.now() })
  })

  useEffect(() => {
    loadRehearsal().then((rehearsal) => {
      rehearsalRef.current = rehearsal
      setState({ isLoaded: true, store: rehearsal && createCheckoutStore(), endReason: null })
      stopIfEnded()
    })
  }, [])

  useEffect(() => {
    if (!store) return undefined
    const intervalId = setInterval(() => stopIfEnded(), IDLE_CHECK_INTERVAL_MS)
    const appStateSubscription = AppState.addEventListener('change', () => stopIfEnded())
    const unsubscribe = store.subscribe(() => {
      stopIfEnded()
      recordUse()
    })
    return () => {
      clearInterval(intervalId)
      appStateSubscription.remove()
      unsubscribe()
    }
  }, [store])

  useEffect(() => {
    stopIfEnded()
  }, [event.status])

  return { ...state, setIsOn, dismissEndReason: () => setState({ ...state, endReason: null }) }
}
