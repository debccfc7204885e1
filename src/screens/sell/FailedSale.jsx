// A sale whose write failed. It stays on screen, apart from the cart, until the vendor settles it.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import Icon from '../../components/Icon'
import { SPACING } from '../../constants/theme'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { sumCounts } from '../../domain/denominationCounts'
import { joinDetails } from '../../domain/text'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useCheckoutStore } from './CheckoutContext'
import SaleStrip from './SaleStrip'
import SaleSummary from './SaleSummary'
import SaleTicket from './SaleTicket'
import { describeHandBack, describePayment } from './sellText'
import { useSaveSale } from './useSaveSale'

export default function FailedSale({ unsavedSale, isExpanded = false, style }) {
  const { money } = useEvent()
  const { confirm } = useDialog()
  const { dispatch } = useCheckoutStore()
  const saveSale = useSaveSale()
  const { id: saleId, cart, totals, payment, errorMessage } = unsavedSale
  const paymentText = describePayment({ ...payment, total: totals.total }, money)
  // The buyer is waiting for their change whether or not the write succeeds.
  const changeDue = payment.keepsChange ? 0 : sumCounts(payment.tenderedCounts) - totals.total
  const changeText = changeDue > 0 && `Change due ${money.formatAmount(changeDue)}`
  const changeCounts = payment.changeCounts ?? {}
  const handBackText = describeHandBack(changeCounts, money)
  useAnnouncement([errorMessage, changeText, handBackText].filter(Boolean).join('. '))

  function retrySale() {
    dispatch({ type: 'saleRetried', saleId })
    saveSale(unsavedSale)
  }

  async function discardSale() {
    const isConfirmed = await confirm({
      title: 'Discard this sale?',
      message: 'It will not count in your stock, drawer or numbers.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (isConfirmed) dispatch({ type: 'saleDiscarded', saleId })
  }

  if (!isExpanded) {
    const detail = joinDetails([changeText, paymentText])
    return (
      <SaleStrip tone="danger" title={errorMessage} detail={detail} style={style}>
        <Button variant="outline" size="small" label="Try again" onPress={retrySale} />
      </SaleStrip>
    )
  }

  const heading = (
    <>
      <Icon name="alert-circle" size={18} />
      <AppText role="alert" variant="header" maxFontSizeMultiplier={1.1} style={styles.fill}>
        {errorMessage}
      </AppText>
    </>
  )
  return (
    <SaleTicket
      tone="danger"
      heading={heading}
      amountText={money.formatMoney(changeText ? changeDue : totals.total)}
      suffix={changeText ? 'change' : 'not saved'}
      detail={paymentText}
      style={style}
    >
      <View style={styles.row}>
        <SaleSummary changeCounts={changeCounts} lines={cart.lines} />
        <Button
          variant="text"
          label="Discard sale"
          onPress={discardSale}
          style={styles.discardButton}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          label="Back to cart"
          onPress={() => dispatch({ type: 'saleReopened', saleId })}
          style={styles.action}
        />
        <Button variant="dark" label="Try again" onPress={retrySale} style={styles.action} />
      </View>
    </SaleTicket>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  discardButton: { marginRight: SPACING.xs },
  action: { flex: 1, paddingHorizontal: SPACING.xs },
})
