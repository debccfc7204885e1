// A short message below the header, clear of the tender panel, the tab bar and the keyboard.
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HEADER_HEIGHT, HERO_COLORS, RADII, READABLE_WIDTH, SPACING } from '../constants/theme'
import { DarkSurfaceProvider } from '../context/ThemeContext'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { useStyles } from '../hooks/useStyles'
import AppText from './AppText'
import Button from './Button'
import Icon from './Icon'
import SlideIn from './SlideIn'

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 7000
const MAX_SHORT_MESSAGE_LENGTH = 50

const ICONS_BY_TONE = {
  info: { name: 'info', tone: 'secondary' },
  success: { name: 'check-circle', tone: 'positive' },
  warning: { name: 'alert-triangle', tone: 'warning' },
  danger: { name: 'alert-circle', tone: 'danger' },
}

export default function Snackbar({ message, tone = 'info', actionLabel, onAction, onDismiss }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  useAnnouncement(actionLabel ? `${message}, ${actionLabel} available` : message)

  const isLong = actionLabel || tone === 'danger' || message.length > MAX_SHORT_MESSAGE_LENGTH
  const durationMs = isLong ? LONG_DURATION_MS : SHORT_DURATION_MS
  const dismiss = useEffectEvent(() => onDismiss())
  useEffect(() => {
    const timeoutId = setTimeout(() => dismiss(), durationMs)
    return () => clearTimeout(timeoutId)
  }, [durationMs])

  function runAction() {
    onDismiss()
    onAction()
  }

  return (
    <View
      style={[styles.frame, !actionLabel && styles.passive, { top: insets.top + HEADER_HEIGHT }]}
    >
      <SlideIn offset={-12} style={styles.snackbar}>
        <DarkSurfaceProvider colors={HERO_COLORS}>
          <Icon {...ICONS_BY_TONE[tone]} />
          <AppText role="status" variant="bodyStrong" style={styles.message}>
            {message}
          </AppText>
          {actionLabel ? <Button variant="text" label={actionLabel} onPress={runAction} /> : null}
        </DarkSurfaceProvider>
      </SlideIn>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
    passive: { pointerEvents: 'none' },
    snackbar: {
      ...READABLE_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: HERO_COLORS.track,
      backgroundColor: colors.hero,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
    message: { flex: 1, paddingVertical: SPACING.md + 2 },
  })
