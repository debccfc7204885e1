// Shrinks its content above the keyboard, at any vertical position in the window.
import { useRef, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'

export default function KeyboardAvoider({ style, children }) {
  const containerRef = useRef(null)
  const [windowOffset, setWindowOffset] = useState(0)

  // KeyboardAvoidingView measures itself relative to its parent, so it needs the parent's offset.
  function measureWindowOffset() {
    containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))
  }

  return (
    <View ref={containerRef} onLayout={measureWindowOffset} style={[styles.fill, style]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
})
