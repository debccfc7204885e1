// The first row of the tender panel: what is in the cart, what was taken, and the total.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import FitText from '../../components/FitText'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import PressableScale from '../../components/PressableScale'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { countCartItems, isCartEmpty } from '../../domain/cart'
import { describePieces } from '../../domain/cashText'
import { sumCounts } from '../../domain/denominationCounts'
import { isTenderEmpty } from '../../domain/tender'
import { formatCount } from '../../domain/text'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useCheckoutStore, useRegister } from './CheckoutContext'
import { describeLines, describePricing } from './sellText'

const READY_TEXTS = {
  title: 'Tap an item to start a sale',
  hint: 'Then tap the bill. Hold a bill to add several.',
}
const NO_FLOAT_TEXTS = {
  title: 'One step before your first sale',
  hint: 'Or switch on Rehearsal to practice first.',
}

function describeCartState({ cart, totals, tender, owedAmount }, money) {
  if (sumCounts(tender.tenderedCounts) > 0) {
    const takenText = `Took ${describePieces(tender.tenderedCounts, money)}`
    if (!owedAmount) return { detail: takenText, tone: 'default' }
    return {
      detail: `${money.formatAmount(owedAmount)} still owed · ${takenText}`,
      tone: 'warning',
    }
  }
  const pricingText = describePricing(cart, totals, money)
  if (pricingText) return { detail: pricingText, tone: 'positive' }
  return { detail: describeLines(cart.lines), tone: 'secondary' }
}

export default function CartSummary({ cart, totals, tender, owedAmount, isSaving }) {
  const { money } = useEvent()
  const { dispatch } = useCheckoutStore()
  const { hasFloat } = useRegister()
  const hasTender = !isTenderEmpty(tender)
  const { detail, tone } = describeCartState({ cart, totals, tender, owedAmount }, money)
  useAnnouncement(hasTender && owedAmount ? detail : null)

  if (isCartEmpty(cart)) {
    const emptyTexts = hasFloat ? READY_TEXTS : NO_FLOAT_TEXTS
    return (
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {isSaving ? 'Saving…' : emptyTexts.title}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {emptyTexts.hint}
          </AppText>
        </View>
      </View>
    )
  }

  const countText = formatCount(countCartItems(cart), 'item')
  const totalText = money.formatMoney(totals.total)
  return (
    <View style={styles.row}>
      <IconButton
        variant="secondary"
        icon={hasTender ? 'delete' : 'x'}
        iconSize={18}
        label={hasTender ? 'Clear the payment' : 'Clear the cart'}
        onPress={() => dispatch({ type: hasTender ? 'tenderCleared' : 'cartCleared' })}
      />
      <PressableScale
        aria-label={`Cart: ${countText}, ${totalText}`}
        aria-valuetext={detail}
        accessibilityHint="Edits the cart"
        pressedScale={0.98}
        onPress={() => dispatch({ type: 'sheetOpened', sheetName: 'cart' })}
        style={[styles.row, styles.texts]}
      >
        <View style={styles.texts}>
          <View style={styles.count}>
            <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {countText}
            </AppText>
            <Icon name="chevron-up" size={16} />
          </View>
          <AppText
            variant="captionStrong"
            tone={tone}
            numberOfLines={tone === 'secondary' ? 1 : 2}
            maxFontSizeMultiplier={1.1}
            style={styles.detail}
          >
            {detail}
          </AppText>
        </View>
        <FitText
          variant="screenTitle"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.total}
        >
          {totalText}
        </FitText>
      </PressableScale>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 48 },
  texts: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  detail: { lineHeight: 14 },
  total: { maxWidth: '50%' },
})
