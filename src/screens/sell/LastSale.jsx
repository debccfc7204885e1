// The result of the last sale: a ticket until the next sale starts, then a strip while Undo lasts.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import Icon from '../../components/Icon'
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { UNDO_SECONDS } from '../../domain/undoWindow'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useCheckoutStore, useRegister } from './CheckoutContext'
import SaleStrip from './SaleStrip'
import SaleSummary from './SaleSummary'
import SaleTicket from './SaleTicket'
import { describeHandBack, describePayment, getSaleHeadline } from './sellText'
import UndoButton from './UndoButton'
import { useLastSaleActions } from './useLastSaleActions'
import { useUndoSecondsLeft } from './useUndoSecondsLeft'

/** Key it by sale id, so that each sale is announced and counted down anew. */
export default function LastSale({ lastSale, style }) {
  const { money } = useEvent()
  const { isRehearsal } = useRegister()
  const { dispatch } = useCheckoutStore()
  const { undoSale, keepChange } = useLastSaleActions(lastSale)
  const secondsLeft = useUndoSecondsLeft(lastSale.savedAt)

  const { sale, cart, isExpanded } = lastSale
  const [savedSale] = useState(sale)
  const tone = isRehearsal ? 'rehearsal' : 'normal'
  const statusText = isRehearsal ? 'Practice, not saved' : 'Sale saved'
  const { title, amount } = getSaleHeadline(sale)
  const amountText = money.formatMoney(amount)
  const handBackText = describeHandBack(sale.changeCounts, money)
  // A corrected payment is announced again, by which time Undo may have expired.
  const undoText = sale === savedSale && `Undo is available for ${UNDO_SECONDS} seconds`
  useAnnouncement(
    [statusText, `${title} ${amountText}`, handBackText, undoText].filter(Boolean).join('. '),
  )

  if (!isExpanded) {
    if (secondsLeft === 0) return null
    // The strip sits above the next sale, whose change it must not be mistaken for.
    const detail = handBackText && !isRehearsal ? `Last sale · ${handBackText}` : statusText
    return (
      <SaleStrip tone={tone} title={`${title} ${amountText}`} detail={detail} style={style}>
        <UndoButton secondsLeft={secondsLeft} onPress={undoSale} />
      </SaleStrip>
    )
  }

  const heading = (
    <>
      <AppText variant="overline" tone="secondary" style={styles.fill}>
        {title}
      </AppText>
      <Icon name={isRehearsal ? 'play-circle' : 'check'} size={14} />
      <AppText variant="label">{statusText}</AppText>
    </>
  )
  return (
    <SaleTicket
      tone={tone}
      heading={heading}
      amountText={amountText}
      detail={describePayment(sale, money)}
      style={style}
    >
      <View style={styles.row}>
        <SaleSummary changeCounts={sale.changeCounts} lines={cart.lines} />
        {sale.tenderType !== 'other' && (
          <Button
            variant="text"
            label="Edit bills"
            onPress={() => dispatch({ type: 'sheetOpened', sheetName: 'editBills' })}
            style={styles.editButton}
          />
        )}
      </View>
      <View style={styles.actions}>
        {secondsLeft > 0 ? (
          <UndoButton secondsLeft={secondsLeft} onPress={undoSale} style={styles.action} />
        ) : (
          <Button
            variant="outline"
            label="Done"
            onPress={() => dispatch({ type: 'resultCollapsed' })}
            style={styles.action}
          />
        )}
        {handBackText ? (
          <Button
            variant="outline"
            label="Keep the change"
            onPress={keepChange}
            style={styles.action}
          />
        ) : null}
      </View>
    </SaleTicket>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
  editButton: { marginRight: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.xs },
})
