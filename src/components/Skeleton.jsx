// Placeholder cards that appear after a delay, so that a fast read shows no flash.
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, READABLE_WIDTH, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'

const DELAY_MS = 250
const BLOCK_OPACITIES = [1, 0.8, 0.6, 0.4]

export default function Skeleton() {
  const styles = useStyles(createStyles)
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  if (!isVisible) return null
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={styles.skeleton}>
      {BLOCK_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.block, { opacity }]} />
      ))}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    skeleton: { ...READABLE_WIDTH, gap: SPACING.md, padding: SPACING.lg },
    block: { height: 76, borderRadius: RADII.card, backgroundColor: colors.card },
  })
