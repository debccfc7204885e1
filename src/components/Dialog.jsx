// The centred panel that DialogProvider shows.
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { RADII, SPACING } from '../constants/theme'
import { useAnnouncement } from '../hooks/useAnnouncement'
import { usePressGuard } from '../hooks/usePressGuard'
import { useStyles } from '../hooks/useStyles'
import AppText from './AppText'
import Button from './Button'
import Card from './Card'
import Overlay from './Overlay'
import SlideIn from './SlideIn'

/** Calls onResolve with the value of the pressed option, or with null when cancelled. */
export default function Dialog({ title, message, options, cancelLabel = 'Cancel', onResolve }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  // An option can appear under the finger that opened the dialog.
  const isGuarded = usePressGuard(true)
  useAnnouncement([title, message].filter(Boolean).join(' '))

  return (
    <Overlay onClose={() => onResolve(null)}>
      <View
        style={[
          styles.frame,
          isGuarded && styles.guarded,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <SlideIn offset={16} role="alertdialog" aria-label={title} style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.texts}>
              <AppText role="heading" variant="header" style={styles.title}>
                {title}
              </AppText>
              {message ? <AppText tone="secondary">{message}</AppText> : null}
            </View>
            {options.map((option) => (
              <DialogOption
                key={String(option.value)}
                option={option}
                isOnlyOption={options.length === 1}
                onPress={() => onResolve(option.value)}
              />
            ))}
            <Button variant="plain" label={cancelLabel} onPress={() => onResolve(null)} />
          </ScrollView>
        </SlideIn>
      </View>
    </Overlay>
  )
}

function DialogOption({ option: { label, description, isDestructive }, isOnlyOption, onPress }) {
  const styles = useStyles(createStyles)
  if (isOnlyOption && !description) {
    return (
      <Button variant={isDestructive ? 'destructive' : 'primary'} label={label} onPress={onPress} />
    )
  }
  return (
    <Card
      aria-label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.option}
    >
      <AppText variant="cardTitle" tone={isDestructive ? 'danger' : 'default'}>
        {label}
      </AppText>
      {description ? (
        <AppText variant="detail" tone="secondary">
          {description}
        </AppText>
      ) : null}
    </Card>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xl,
      pointerEvents: 'box-none',
    },
    guarded: { pointerEvents: 'box-only' },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 400,
      borderRadius: RADII.sheet,
      backgroundColor: colors.panel,
    },
    content: { gap: SPACING.sm, padding: SPACING.xl - 4, paddingBottom: SPACING.md },
    texts: { gap: SPACING.sm, marginBottom: SPACING.sm },
    title: { fontSize: 20, lineHeight: 26 },
    option: { borderRadius: RADII.control },
  })
