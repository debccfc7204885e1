// Announces text through the screen reader.
import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Announces message on mount and whenever it changes. An empty message announces nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
