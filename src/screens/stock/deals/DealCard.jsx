// One deal: its tiers, the items that it covers and what each tier saves.
import { StyleSheet, View } from 'react-native'

import AppText from '../../../components/AppText'
import Card from '../../../components/Card'
import HueTile from '../../../components/HueTile'
import Icon from '../../../components/Icon'
import { SPACING } from '../../../constants/theme'
import { useEvent } from '../../../context/EventContext'
import { describeDealTiers } from '../../../domain/stock'
import { describeDealVariants } from './dealText'
import TierSaving from './TierSaving'

export default function DealCard({ tiers, variants, onPress }) {
  const { money } = useEvent()
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <HueTile hue={variants[0].chipColor} icon="percent" size={44} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{describeDealTiers(tiers, money)}</AppText>
        <AppText variant="caption" tone="secondary">
          {describeDealVariants(variants)}
        </AppText>
        {tiers.map((tier) => (
          <TierSaving key={tier.qty} tier={tier} tiers={tiers} variants={variants} />
        ))}
      </View>
      {onPress ? <Icon name="chevron-right" tone="secondary" /> : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
})
