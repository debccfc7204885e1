// Edits a cash payment piece by piece: what was taken, and what is handed back.
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import DenominationGrid from '../../components/DenominationGrid'
import MissingCoinNotice from '../../components/MissingCoinNotice'
import Notice from '../../components/Notice'
import SegmentedControl from '../../components/SegmentedControl'
import Sheet from '../../components/Sheet'
import { MAX_PIECES_PER_TENDER } from '../../constants/limits'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { describePieces } from '../../domain/cashText'
import { sumCounts } from '../../domain/denominationCounts'
import { describeWriteError } from '../../domain/RuleError'
import { resolvePaymentDraft } from '../../domain/tender'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { usePressGuard } from '../../hooks/usePressGuard'
import { useRegister } from './CheckoutContext'

function describeDraft({ payment, owedAmount, changeDue, unmatchedChange, errorMessage }, money) {
  const { formatAmount } = money
  if (errorMessage) return errorMessage
  if (owedAmount > 0) return `${formatAmount(owedAmount)} still owed`
  const dueText = `Change due ${formatAmount(changeDue)}`
  if (unmatchedChange > 0) return `${dueText} · ${formatAmount(unmatchedChange)} to go`
  if (unmatchedChange < 0) return `${dueText} · ${formatAmount(-unmatchedChange)} too much`
  return changeDue > 0 ? `${dueText} · ${describePieces(payment.changeCounts, money)}` : dueText
}

/**
 * onSave(payment) returns a promise; the sheet closes when it resolves and keeps its input when it
 * rejects. initialSide is 'tender' or 'change'. allowsPartial accepts pieces below the total.
 */
export default function PiecesSheet({
  title,
  saveLabel,
  total,
  drawerCounts,
  initialPayment,
  initialSide = 'tender',
  allowsPartial = false,
  onSave,
  onClose,
}) {
  const { money } = useEvent()
  const { denominations, recorder } = useRegister()
  const [side, setSide] = useState(initialSide)
  const [input, setInput] = useState(initialPayment)
  const [writeErrorMessage, setWriteErrorMessage] = useState(null)
  // The steppers appear under the key that opened the sheet.
  const isGuarded = usePressGuard(true)

  const draft = resolvePaymentDraft({ total, drawerCounts, ...input })
  const { payment, owedAmount, changeDue, unmatchedChange, errorMessage } = draft
  const isComplete = owedAmount === 0 && unmatchedChange === 0 && !errorMessage
  const isPartial = allowsPartial && owedAmount > 0
  const hasShortfall = side === 'tender' && !input.changeCounts && unmatchedChange > 0
  const statusText = hasShortfall
    ? `Cannot make change · ${money.formatAmount(unmatchedChange)} short`
    : describeDraft(draft, money)
  const incompleteTone = hasShortfall ? 'danger' : 'warning'
  useAnnouncement(statusText)

  function savePayment(savedPayment) {
    onSave(savedPayment).then(onClose, (error) => setWriteErrorMessage(describeWriteError(error)))
  }

  const footer = (
    <>
      <Notice tone="danger" message={writeErrorMessage} />
      <AppText variant="cardTitle" tone={isComplete ? 'positive' : incompleteTone} align="center">
        {statusText}
      </AppText>
      <View style={styles.actions}>
        {changeDue > 0 && !errorMessage && (
          <Button
            variant="outline"
            label="Keep the change"
            onPress={() => savePayment({ ...payment, changeCounts: null, keepsChange: true })}
            style={styles.action}
          />
        )}
        <Button
          label={isPartial ? 'Take these' : saveLabel}
          isDisabled={!isComplete && !isPartial}
          onPress={() => savePayment(payment)}
          style={styles.action}
        />
      </View>
    </>
  )

  const formatSum = (counts) => money.formatAmount(sumCounts(counts))
  const gridProps = { denominations, money }
  return (
    <Sheet
      title={title}
      subtitle={`Total ${money.formatMoney(total)}`}
      footer={footer}
      onClose={onClose}
      isScrollable={false}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isGuarded && styles.guarded}
        contentContainerStyle={styles.content}
      >
        <SegmentedControl
          label="Bills to edit"
          value={side}
          onChange={setSide}
          options={[
            { value: 'tender', label: `Taken ${formatSum(payment.tenderedCounts)}` },
            { value: 'change', label: `Handed back ${formatSum(payment.changeCounts)}` },
          ]}
        />
        {side === 'tender' ? (
          <DenominationGrid
            {...gridProps}
            counts={payment.tenderedCounts}
            maxCount={MAX_PIECES_PER_TENDER}
            onChange={(tenderedCounts) =>
              setInput({ ...input, tenderedCounts, changeCounts: null })
            }
          />
        ) : (
          <>
            {!errorMessage && (
              <MissingCoinNotice
                amount={changeDue}
                denominations={denominations}
                onAddCoin={recorder.addCoin}
              />
            )}
            <DenominationGrid
              {...gridProps}
              counts={payment.changeCounts}
              onChange={(changeCounts) => setInput({ ...input, changeCounts })}
            />
            <AppText variant="caption" tone="secondary" align="center">
              Bills from your own pocket count too. Cash will show them as missing until you
              recount.
            </AppText>
          </>
        )}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  guarded: { pointerEvents: 'box-only' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.xs },
})
