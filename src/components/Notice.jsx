// An inline message with an optional action. A danger notice is announced.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import { useAnnouncement } from '../hooks/useAnnouncement'
import AppText from './AppText'
import Button from './Button'
import Card from './Card'
import Icon from './Icon'

const APPEARANCES_BY_TONE = {
  info: { icon: 'info' },
  success: { icon: 'check-circle', hue: 'green' },
  warning: { icon: 'alert-triangle', hue: 'amber' },
  danger: { icon: 'alert-circle', hue: 'red' },
}

/** tone is 'info', 'success', 'warning' or 'danger'. Renders nothing when message is empty. */
export default function Notice({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const { colors } = useTheme()
  const isAlert = tone === 'danger'
  useAnnouncement(isAlert ? message : null)
  if (!message) return null

  const { hue, icon: toneIcon } = APPEARANCES_BY_TONE[tone]
  const tintStyle = hue && {
    backgroundColor: colors.hues[hue].fill,
    borderColor: colors.transparent,
  }
  return (
    <Card style={[styles.notice, tintStyle, style]}>
      <View style={styles.content}>
        <Icon name={icon ?? toneIcon} tone={hue ?? 'secondary'} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="bodyStrong" tone={hue}>
              {title}
            </AppText>
          ) : null}
          <AppText
            role={isAlert ? 'alert' : undefined}
            variant={hue && !title ? 'label' : 'detail'}
            tone={hue ?? 'secondary'}
          >
            {message}
          </AppText>
        </View>
      </View>
      {actionLabel ? (
        <Button
          variant="outline"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center' },
  action: { marginLeft: 'auto' },
})
