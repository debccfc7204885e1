// A row with a title, an optional subtitle and value, and a chevron when it is pressable.
import { StyleSheet, View } from 'react-native'

import { DISABLED_OPACITY, SPACING } from '../constants/theme'
import AppText from './AppText'
import Icon from './Icon'
import PressableScale from './PressableScale'

/** leading and trailing are nodes. Other props pass to the pressable. */
export default function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      {icon ? <Icon name={icon} tone={isDestructive ? 'danger' : 'secondary'} /> : null}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={isDestructive ? 'danger' : 'default'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  )
  const rowStyle = [styles.row, isDisabled && styles.disabled, style]

  if (!onPress) return <View style={rowStyle}>{content}</View>
  return (
    <PressableScale
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      isDisabled={isDisabled}
      pressedScale={0.98}
      style={rowStyle}
      {...pressableProps}
    >
      {content}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  disabled: { opacity: DISABLED_OPACITY },
})
