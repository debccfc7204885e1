// The local date of the device.
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { toLocalDate } from '../domain/dates'

/** Returns today as YYYY-MM-DD, reread whenever the app returns to the foreground. */
export function useToday() {
  const [today, setToday] = useState(() => toLocalDate(new Date()))

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setToday(toLocalDate(new Date())),
    )
    return () => subscription.remove()
  }, [])

  return today
}
