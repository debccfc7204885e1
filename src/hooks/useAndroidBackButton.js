// Handles the Android back button while the component is mounted.
import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While onBack is undefined, a press passes to the next listener or to the navigator. */
export function useAndroidBackButton(onBack) {
  const handleBackPress = useEffectEvent(() => {
    onBack?.()
    return onBack !== undefined
  })

  // BackHandler calls the newest listener first, so subscribing once keeps the stacking order.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress())
    return () => subscription.remove()
  }, [])
}
