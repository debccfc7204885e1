// One entry of the import preview: a stock row, or an error or warning about a numbered row.
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { getVariantName } from '../../domain/stock'
import { formatInteger, joinDetails } from '../../domain/text'

/** item is a stock row, or { rowNumber, message }, whose tile takes issueHue. */
export default function StockPreviewRow({ item, issueHue }) {
  const { money } = useEvent()
  if (item.message) {
    return (
      <Card accessible aria-label={`Row ${item.rowNumber}: ${item.message}`} style={styles.card}>
        <HueTile hue={issueHue} caption="Row" text={String(item.rowNumber)} />
        <AppText variant="detail" style={styles.texts}>
          {item.message}
        </AppText>
      </Card>
    )
  }

  const details = [
    `Quantity ${formatInteger(item.openingQty)}`,
    item.unitCost > 0 && `cost ${money.formatAmount(item.unitCost)}`,
    item.category,
  ]
  return (
    <Card accessible style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {getVariantName({ productName: item.productName, label: item.variantLabel })}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {joinDetails(details)}
        </AppText>
      </View>
      <AppText variant="amount" isTabular>
        {money.formatAmount(item.price)}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
})
