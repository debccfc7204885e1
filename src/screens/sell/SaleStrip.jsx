// An earlier sale in one line above the tender panel, with one action.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import { RADII, SPACING, TICKET_HEAD_COLORS } from '../../constants/theme'
import { DarkSurfaceProvider, useTheme } from '../../context/ThemeContext'
import { usePressGuard } from '../../hooks/usePressGuard'

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 }

/** tone is a tone of Ticket. children is the action. */
export default function SaleStrip({ tone, title, detail, style, children }) {
  const backgroundColor = useTheme().colors.ticketHeads[tone]
  const isGuarded = usePressGuard(true)
  return (
    <View
      collapsable={false}
      style={[styles.strip, { backgroundColor }, isGuarded && styles.guarded, style]}
    >
      <View style={styles.texts}>
        <DarkSurfaceProvider colors={TICKET_HEAD_COLORS}>
          <AppText variant="amount" adjustsFontSizeToFit {...TEXT_PROPS}>
            {title}
          </AppText>
          <AppText variant="captionStrong" tone="secondary" {...TEXT_PROPS}>
            {detail}
          </AppText>
        </DarkSurfaceProvider>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
  },
  guarded: { pointerEvents: 'box-only' },
  texts: { flex: 1 },
})
