// The last row of the tender panel: Exact, and one key for each non-cash method.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { getButtonColors } from '../../components/buttonColors'
import Icon from '../../components/Icon'
import PressableScale from '../../components/PressableScale'
import { DISABLED_OPACITY, RADII, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useTheme } from '../../context/ThemeContext'
import { describePieces } from '../../domain/cashText'
import { listPaymentLabels } from '../../domain/payment'
import { findExactTender } from '../../domain/tender'
import { useRegister } from './CheckoutContext'
import { useTenderActions } from './useTenderActions'

// Longer pieces go on a line of their own, below the word Exact.
const MAX_INLINE_DETAIL_LENGTH = 10
const MAX_COMPACT_LINE_LENGTH = 7

export default function PaymentKeys({ total, tender, isDisabled }) {
  const { event, money } = useEvent()
  const { denominations } = useRegister()
  const { offerPieces, payByMethod, confirmPayment } = useTenderActions()

  if (total === 0 && !isDisabled) {
    return <Button icon="gift" label="Record, no charge" onPress={() => confirmPayment()} />
  }

  const paymentLabels = listPaymentLabels(event)
  const isCompact = paymentLabels.length > 1
  const { tenderedCounts } = tender
  const exactCounts = findExactTender({ total, tenderedCounts, denominations })
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <PaymentKey
        variant="secondary"
        label="Exact"
        detail={exactCounts ? describePieces(exactCounts, money) : ''}
        isCompact={isCompact}
        isDisabled={isDisabled || !exactCounts}
        onPress={() => offerPieces(exactCounts)}
      />
      {paymentLabels.map((paymentLabel) => (
        <PaymentKey
          key={paymentLabel}
          variant="dark"
          icon={isCompact ? null : 'credit-card'}
          label={paymentLabel}
          isCompact={isCompact}
          isDisabled={isDisabled}
          onPress={() => payByMethod(paymentLabel)}
        />
      ))}
    </View>
  )
}

/** Native wrapping would break a long word in the middle. */
function splitAtFirstSpace(label) {
  const [firstWord, ...otherWords] = label.split(' ')
  return [firstWord, otherWords.join(' ')].filter(Boolean)
}

/** Unlike Button it never grows: its text is limited to two lines. */
function PaymentKey({ variant, icon, label, detail = '', isCompact, isDisabled, onPress }) {
  const { color, ...surfaceStyle } = getButtonColors(useTheme().colors, variant)
  const isStacked = isCompact || detail.length > MAX_INLINE_DETAIL_LENGTH
  const labelLines = isCompact ? splitAtFirstSpace(label) : [label]
  const hasLongLine = isCompact && labelLines.some((line) => line.length > MAX_COMPACT_LINE_LENGTH)
  const textProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 }

  return (
    <PressableScale
      aria-label={`${label} ${detail}`.trim()}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.key, surfaceStyle, !isStacked && styles.inline, isDisabled && styles.disabled]}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      {labelLines.map((line, index) => (
        <AppText
          key={index}
          {...textProps}
          variant={isCompact ? 'action' : 'cardTitle'}
          style={[styles.text, hasLongLine && styles.smallText, { color }]}
        >
          {line}
        </AppText>
      ))}
      {detail ? (
        <AppText {...textProps} variant="captionStrong" tone="secondary" style={styles.text}>
          {detail}
        </AppText>
      ) : null}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  compactRow: { gap: SPACING.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  inline: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flexShrink: 1, maxWidth: '100%' },
  smallText: { fontSize: 11, lineHeight: 14 },
  disabled: { opacity: DISABLED_OPACITY },
})
