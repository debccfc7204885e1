// A modal layer with a scrim at the app root. It is hidden while its screen is not focused.
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { useContext, useLayoutEffect, useSyncExternalStore } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'

import { ForwardedProvider, Portal } from '../context/OverlayContext'
import { useAndroidBackButton } from '../hooks/useAndroidBackButton'
import { usePressGuard } from '../hooks/usePressGuard'
import { useStyles } from '../hooks/useStyles'
import KeyboardAvoider from './KeyboardAvoider'

/** onClose runs on a scrim press, the Android back button and the iOS escape gesture. */
export default function Overlay({ onClose, children }) {
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)

  function subscribeToFocus(onChange) {
    const removers = ['focus', 'blur'].map((type) => navigation?.addListener(type, onChange))
    return () => removers.forEach((removeListener) => removeListener?.())
  }
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true)

  if (!isFocused) return null
  return (
    <ForwardedProvider context={NavigationContext} value={navigation}>
      <ForwardedProvider context={NavigationRouteContext} value={route}>
        <ModalLayer onClose={onClose}>{children}</ModalLayer>
      </ForwardedProvider>
    </ForwardedProvider>
  )
}

// The second half of a double tap that opened the overlay must not close it again.
function Scrim({ onPress }) {
  const styles = useStyles(createStyles)
  const isGuarded = usePressGuard(true)
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="scrim"
      disabled={isGuarded}
      onPress={onPress}
      style={styles.scrim}
    />
  )
}

function ModalLayer({ onClose, children }) {
  const styles = useStyles(createStyles)

  // Runs before the portal content mounts, so an autoFocus input in it keeps its keyboard.
  useLayoutEffect(() => {
    Keyboard.dismiss()
  }, [])

  useAndroidBackButton(onClose)

  return (
    <Portal>
      <View onAccessibilityEscape={() => onClose()} style={styles.layer}>
        <Scrim onPress={() => onClose()} />
        <KeyboardAvoider>{children}</KeyboardAvoider>
      </View>
    </Portal>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    layer: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  })
