// The base of every pressable control: scales while pressed and plays a haptic on press.
import { useState } from 'react'
import { Pressable } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { useServices } from '../context/ServicesContext'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

// A CSS transition needs no shared value or worklet per instance, which keeps grids cheap.
const TRANSITION = { transitionProperty: 'transform', transitionDuration: 90 }
const REDUCED_MOTION_PRESSED = { opacity: 0.6 }

/** haptic is 'tap', 'selection' or 'none'. Other props pass to Pressable. */
export default function PressableScale({
  onPress,
  isDisabled = false,
  haptic = 'tap',
  pressedScale = 0.96,
  role = 'button',
  style,
  ...pressableProps
}) {
  const { haptics } = useServices()
  const isMotionReduced = useReducedMotion()
  const [isPointerDown, setIsPointerDown] = useState(false)
  const isPressed = isPointerDown && !isDisabled

  function handlePress() {
    if (haptic === 'tap') haptics.playTap()
    if (haptic === 'selection') haptics.playSelection()
    return onPress?.()
  }

  const pressStyle = isMotionReduced
    ? isPressed && REDUCED_MOTION_PRESSED
    : { ...TRANSITION, transform: [{ scale: isPressed ? pressedScale : 1 }] }

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => setIsPointerDown(true)}
      onPressOut={() => setIsPointerDown(false)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  )
}
