// Undo, with the seconds left as text and as a bar.
import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import AppText from '../../components/AppText'
import Icon from '../../components/Icon'
import PressableScale from '../../components/PressableScale'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme'
import { formatCount } from '../../domain/text'
import { UNDO_SECONDS } from '../../domain/undoWindow'
import { useStyles } from '../../hooks/useStyles'

const BAR_TRANSITION = { transitionProperty: 'transform', transitionDuration: 300 }

export default function UndoButton({ secondsLeft, onPress, style }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const barStyle = { transform: [{ scaleX: secondsLeft / UNDO_SECONDS }] }

  return (
    <PressableScale
      aria-label="Undo"
      accessibilityHint={`${formatCount(secondsLeft, 'second')} left`}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Animated.View style={[styles.bar, barStyle, !isMotionReduced && BAR_TRANSITION]} />
      <Icon name="rotate-ccw" size={17} />
      <AppText variant="cardTitle" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`Undo · ${secondsLeft}`}
      </AppText>
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm - 2,
      minWidth: 118,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.page,
      overflow: 'hidden',
    },
    bar: {
      position: 'absolute',
      inset: 0,
      transformOrigin: 'left',
      backgroundColor: colors.hues.green.fill,
    },
  })
