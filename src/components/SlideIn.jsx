// A view that slides into position on mount. Reanimated skips the motion under Reduce Motion.
import { useEffect } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const TIMING = { duration: 180, easing: Easing.out(Easing.cubic) }

/** offset is the initial vertical distance in points; a negative offset starts above. */
export default function SlideIn({ offset, style, ...viewProps }) {
  const translateY = useSharedValue(offset)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }))

  useEffect(() => {
    translateY.set(withTiming(0, TIMING))
  }, [translateY])

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />
}
