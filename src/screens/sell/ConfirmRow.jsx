// Replaces the payment keys while a held tender covers the total: its change, and Confirm.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { describeHandBack, describePayment, getSaleHeadline } from './sellText'
import { useTenderActions } from './useTenderActions'

function describePreview(total, { settlement, shortfall, errorMessage }, money) {
  if (errorMessage) return { title: 'Cannot record this', detail: errorMessage }
  if (shortfall) {
    return { title: 'Cannot make change', detail: `${money.formatAmount(shortfall)} short` }
  }
  const sale = { ...settlement, total }
  const { title, amount } = getSaleHeadline(sale)
  return {
    title: `${title} ${money.formatAmount(amount)}`,
    detail: describeHandBack(sale.changeCounts, money) ?? describePayment(sale, money),
  }
}

/** preview is the result of previewPayment. */
export default function ConfirmRow({ total, preview }) {
  const { money } = useEvent()
  const { confirmPayment } = useTenderActions()
  const { title, detail } = describePreview(total, preview, money)
  const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 }
  useAnnouncement(`${title}. ${detail}`)

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="header" tone={preview.settlement ? 'default' : 'danger'} {...textProps}>
          {title}
        </AppText>
        <AppText variant="captionStrong" tone="secondary" {...textProps}>
          {detail}
        </AppText>
      </View>
      <Button
        variant={preview.settlement ? 'primary' : 'destructive'}
        label={preview.settlement ? 'Confirm' : 'Options'}
        onPress={() => confirmPayment()}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  button: { minWidth: '36%' },
})
