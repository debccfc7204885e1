// "Cannot make change": the shortfall, what would work instead, and the ways on.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import { DEFAULT_PAYMENT_LABEL } from '../../constants/records'
import { SPACING } from '../../constants/theme'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { suggestTenders } from '../../domain/changeAdvice'
import { listPaymentLabels } from '../../domain/payment'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useLayout } from '../../hooks/useLayout'
import { useCheckoutStore, useRegister } from './CheckoutContext'
import SaleTicket from './SaleTicket'
import { describeAdvice, describePayment } from './sellText'
import { useTenderActions } from './useTenderActions'

export default function ShortfallTicket({ total, tender, shortfall, style }) {
  const { event, money } = useEvent()
  const { isWide, isShort } = useLayout()
  const { choose } = useDialog()
  const { dispatch } = useCheckoutStore()
  const { drawerCounts, denominations } = useRegister()
  const { offerPieces, payByMethod, clearTender } = useTenderActions()
  useAnnouncement(`Cannot make change. ${money.formatMoney(shortfall)} short`)

  const { tenderedCounts } = tender
  const adviceOptions = suggestTenders({ total, tenderedCounts, drawerCounts, denominations })
  // In landscape a second row would push the last button out of view.
  const shownOptions = isWide && isShort ? adviceOptions.slice(0, 1) : adviceOptions
  const paymentLabels = listPaymentLabels(event)
  const onlyLabel = paymentLabels.length === 1 ? paymentLabels[0] : null

  async function payWithoutCash() {
    const options = paymentLabels.map((label) => ({ value: label, label }))
    const paymentLabel = onlyLabel ?? (await choose({ title: 'How are they paying?', options }))
    if (paymentLabel) payByMethod(paymentLabel)
  }

  const heading = (
    <>
      <Icon name="alert-triangle" size={18} />
      <AppText role="alert" variant="header" maxFontSizeMultiplier={1.1} style={styles.fill}>
        Cannot make change
      </AppText>
      <IconButton icon="x" label="Close the warning" onPress={clearTender} style={styles.close} />
    </>
  )
  return (
    <SaleTicket
      tone="danger"
      heading={heading}
      amountText={money.formatMoney(shortfall)}
      suffix="short"
      detail={describePayment({ ...tender, total }, money)}
      style={style}
    >
      {shownOptions.map((option) => (
        <AdviceRow
          key={option.kind}
          text={describeAdvice(option, money)}
          onApply={() => offerPieces(option.tenderedCounts)}
        />
      ))}
      <View style={styles.row}>
        <Button variant="outline" label="Other bill" onPress={clearTender} style={styles.action} />
        <Button
          variant="dark"
          icon="credit-card"
          label={onlyLabel ?? DEFAULT_PAYMENT_LABEL}
          onPress={payWithoutCash}
          style={styles.action}
        />
      </View>
      <Button
        variant="text"
        label="Record anyway, change given manually"
        onPress={() => dispatch({ type: 'sheetOpened', sheetName: 'manualChange' })}
        style={styles.manualButton}
      />
    </SaleTicket>
  )
}

function AdviceRow({ text, onApply }) {
  return (
    <View style={styles.row}>
      <Icon name="message-circle" size={17} tone="secondary" style={styles.adviceIcon} />
      <AppText variant="label" style={styles.fill}>
        {text}
      </AppText>
      <Button size="small" label="Record" aria-label={`Record: ${text}`} onPress={onApply} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  close: { margin: -10 },
  adviceIcon: { marginLeft: SPACING.xs },
  action: { flex: 1, paddingHorizontal: SPACING.xs },
  manualButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.md, paddingVertical: SPACING.sm },
})
