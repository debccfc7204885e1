// One short fall of confetti when an event is closed. Under Reduce Motion it is only announced.
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useTheme } from '../../context/ThemeContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'

const DURATION_MS = 1600
const MAX_DELAY_MS = 400
const PIECE_COUNT = 36

// Multiples of an irrational number spread evenly over 0..1 without looking regular.
function getScatter(index, step) {
  return (index * step) % 1
}

const PIECE_STYLES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const drift = (getScatter(index, Math.SQRT2) - 0.5) * 120
  const fallDistance = 280 + getScatter(index, Math.E) * 260
  return {
    left: `${getScatter(index, 0.618) * 100}%`,
    animationName: {
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '70%': { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: drift },
          { translateY: fallDistance },
          { rotate: `${drift * 9}deg` },
        ],
      },
    },
    animationDelay: getScatter(index, Math.sqrt(3)) * MAX_DELAY_MS,
    animationDuration: DURATION_MS - MAX_DELAY_MS,
    animationTimingFunction: 'ease-out',
  }
})

export default function Celebration() {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const [isFinished, setIsFinished] = useState(false)
  useAnnouncement('Event closed')

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsFinished(true), DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  if (isMotionReduced || isFinished) return null
  const pieceColors = [...Object.values(colors.edges), colors.highlight]
  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PIECE_STYLES.map((pieceStyle, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            pieceStyle,
            { backgroundColor: pieceColors[index % pieceColors.length] },
          ]}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, width: 8, height: 14, borderRadius: 2, opacity: 0 },
})
