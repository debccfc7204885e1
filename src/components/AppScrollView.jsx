// A vertical ScrollView that passes taps through an open keyboard and keeps the focused input visible.
import { useEffect, useRef } from 'react'
import { Keyboard, ScrollView, TextInput } from 'react-native'

// Leaves room for the hint or error below the input.
const INPUT_MARGIN = 40

/** Use it inside a KeyboardAvoider. ref is an object ref. Other props pass to ScrollView. */
export default function AppScrollView({ ref, ...scrollProps }) {
  const ownRef = useRef(null)
  const scrollRef = ref ?? ownRef
  const viewportRef = useRef({ offset: 0, height: 0 })

  // Android scrolls to the focused input when the view shrinks, and iOS does not.
  useEffect(() => {
    function scrollToInput(_x, inputTop, _width, inputHeight) {
      const { offset, height } = viewportRef.current
      const y = Math.min(inputTop, inputTop + inputHeight + INPUT_MARGIN - height)
      if (y > offset) scrollRef.current?.scrollTo({ y })
    }
    // measureLayout calls scrollToInput only for an input inside this view.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const contentView = scrollRef.current?.getInnerViewRef()
      if (!contentView) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, scrollToInput, () => {})
    })
    return () => subscription.remove()
  }, [scrollRef])

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      {...scrollProps}
    />
  )
}
