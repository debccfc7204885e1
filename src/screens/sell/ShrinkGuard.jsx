// A bottom-anchored container. After it shrinks, the area that it covered briefly absorbs presses,
// so that a double tap on Undo or Close does not reach the chip underneath.
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { usePressGuard } from '../../hooks/usePressGuard'

export default function ShrinkGuard({ style, children }) {
  const heightRef = useRef(0)
  const [previousSize, setPreviousSize] = useState(null)
  const isGuarded = usePressGuard(previousSize)

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height < heightRef.current) setPreviousSize({ height: heightRef.current })
    heightRef.current = layout.height
  }

  return (
    <>
      {isGuarded && (
        <View testID="shrink-guard" collapsable={false} style={[styles.guard, previousSize]} />
      )}
      <View testID="shrink-guard-content" collapsable={false} onLayout={handleLayout} style={style}>
        {children}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', left: 0, right: 0, bottom: 0 },
})
