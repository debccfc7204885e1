// The key figure of a cash screen, with an optional caption and badge at the right.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import FitText from '../../components/FitText'
import HeroCard from '../../components/HeroCard'
import { SPACING } from '../../constants/theme'
import { useLayout } from '../../hooks/useLayout'

/** badge is a node. */
export default function TotalCard({ label, amountText, caption, badge }) {
  const { isShort } = useLayout()
  return (
    <HeroCard accessible style={isShort && styles.shortCard}>
      <View style={styles.row}>
        <AppText variant="overline" tone="secondary">
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary" align="right" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View style={styles.row}>
        <FitText variant={isShort ? 'screenTitle' : 'figure'}>{amountText}</FitText>
        {badge}
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  shortCard: { paddingVertical: SPACING.sm + 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  caption: { flex: 1 },
})
