// A checkbox for a whole product or for one of its variants.
import { StyleSheet } from 'react-native'

import AppText from '../../../components/AppText'
import Checkbox from '../../../components/Checkbox'
import { SPACING } from '../../../constants/theme'
import { useEvent } from '../../../context/EventContext'
import { describeDealTiers, getVariantName } from '../../../domain/stock'
import { formatInteger, joinDetails } from '../../../domain/text'

function describeVariant({ price, dealId, isHidden }, otherDeals, money) {
  const deal = otherDeals.find(({ id }) => id === dealId)
  return joinDetails([
    money.formatAmount(price),
    deal && `now in ${describeDealTiers(deal.tiers, money)}`,
    isHidden && 'hidden',
  ])
}

/** row is an item of buildProductRows. selectedCount is how many of its variants are chosen. */
export default function VariantPickerRow({ row, selectedCount, otherDeals, onToggle }) {
  const { money } = useEvent()
  const { type, product, variants = [row.variant] } = row
  const isGroup = product?.variants.length > 1
  const name = isGroup ? product.name : getVariantName(variants[0])
  const details = isGroup
    ? `${formatInteger(selectedCount)} of ${formatInteger(variants.length)} chosen`
    : describeVariant(variants[0], otherDeals, money)

  return (
    <Checkbox
      label={name}
      accessibilityHint={details}
      value={selectedCount === variants.length}
      onChange={onToggle}
      pressedScale={0.98}
      style={[styles.row, type === 'variant' && styles.indented]}
    >
      <AppText variant="bodyStrong">{type === 'variant' ? row.variant.label : name}</AppText>
      <AppText variant="caption" tone="secondary">
        {details}
      </AppText>
    </Checkbox>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  indented: { paddingLeft: SPACING.xxl + 6 },
})
