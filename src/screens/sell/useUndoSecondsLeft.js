// The Undo countdown, read from the clock so that neither suspension nor Reduce Motion alters it.
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { getUndoSecondsLeft } from '../../domain/undoWindow'

const TICK_INTERVAL_MS = 200

/** savedAt must not change while the component is mounted. */
export function useUndoSecondsLeft(savedAt) {
  const [secondsLeft, setSecondsLeft] = useState(() => getUndoSecondsLeft(savedAt, Date.now()))
  const isRunning = secondsLeft > 0

  useEffect(() => {
    if (!isRunning) return undefined
    const readClock = () => setSecondsLeft(getUndoSecondsLeft(savedAt, Date.now()))
    const intervalId = setInterval(readClock, TICK_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', readClock)
    return () => {
      clearInterval(intervalId)
      subscription.remove()
    }
  }, [savedAt, isRunning])

  return secondsLeft
}
