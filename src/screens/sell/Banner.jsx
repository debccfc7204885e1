// A one-line message above the chips. Two lines fit the same height, so new text moves nothing.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Icon from '../../components/Icon'
import PressableScale from '../../components/PressableScale'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme'

/** hueColors is { fill, text }. With onPress it is a button that ends in actionIcon. */
export default function Banner({ icon, message, hueColors, actionIcon, onPress, hint }) {
  const content = (
    <View style={[styles.banner, { backgroundColor: hueColors.fill }]}>
      <Icon name={icon} size={17} color={hueColors.text} />
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={[styles.message, { color: hueColors.text }]}
      >
        {message}
      </AppText>
      {onPress ? <Icon name={actionIcon} size={17} color={hueColors.text} /> : null}
    </View>
  )

  if (!onPress) return <View style={styles.target}>{content}</View>
  return (
    <PressableScale
      aria-label={message}
      accessibilityHint={hint}
      onPress={onPress}
      pressedScale={0.98}
      style={styles.target}
    >
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 38,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1, lineHeight: 16 },
})
