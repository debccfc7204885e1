// Stand-in for the safe area: a browser reports no insets, so this supplies a similar device's.
import { useWindowDimensions } from 'react-native'
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context'

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 }
const LANDSCAPE_PHONE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 }
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 }
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

function getInsets({ width, height }) {
  if (Math.min(width, height) >= 600) return TABLET_INSETS
  if (width > height) return LANDSCAPE_PHONE_INSETS
  return width <= 375 ? SMALL_PHONE_INSETS : PHONE_INSETS
}

export default function PreviewSafeAreaProvider({ children }) {
  const insets = getInsets(useWindowDimensions())
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext.Provider value={insets}>{children}</SafeAreaInsetsContext.Provider>
    </SafeAreaProvider>
  )
}
