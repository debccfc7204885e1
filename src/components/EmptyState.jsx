// A centred illustration of three cards, with a title, a message and the next action.
import { ScrollView, StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import { useLayout } from '../hooks/useLayout'
import AppText from './AppText'
import Button from './Button'
import Icon from './Icon'

// In paint order, so the centre card is on top.
const CARDS = [
  { iconIndex: 0, hue: 'amber', top: 16, left: 8, rotate: '-13deg' },
  { iconIndex: 2, hue: 'violet', top: 16, left: 104, rotate: '13deg' },
  { iconIndex: 1, hue: 'green', top: 0, left: 56, rotate: '-2deg' },
]

/** icons is three Feather names: [left, centre, right]. */
export default function EmptyState({
  icons,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  secondaryLabel,
  onSecondary,
  style,
  children,
}) {
  const { colors } = useTheme()
  const { isShort, isLandscapePhone } = useLayout()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[styles.content, isShort && styles.shortContent]}
    >
      <View style={[styles.illustration, isLandscapePhone && styles.hidden]}>
        {CARDS.map(({ iconIndex, hue, top, left, rotate }) => (
          <View
            key={hue}
            style={[
              styles.card,
              { top, left, transform: [{ rotate }] },
              { backgroundColor: colors.hues[hue].fill, borderColor: colors.page },
            ]}
          >
            <Icon name={icons[iconIndex]} size={30} tone={hue} />
          </View>
        ))}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {actionLabel ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
      {secondaryLabel ? (
        <Button variant="text" label={secondaryLabel} onPress={onSecondary} />
      ) : null}
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  shortContent: { paddingVertical: SPACING.md },
  hidden: { display: 'none' },
  illustration: { width: 190, height: 122 },
  card: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 78,
    height: 92,
    borderRadius: RADII.card,
    borderWidth: 3,
  },
  message: { maxWidth: 310, lineHeight: 21 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl, borderRadius: RADII.pill },
})
