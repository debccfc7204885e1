// The tender panel or the ticket that replaces it, under the strips of earlier sales. It lies over
// the grid, so its height never moves a chip.
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACING } from '../../constants/theme'
import { isCartEmpty } from '../../domain/cart'
import { previewPayment } from '../../domain/tender'
import { usePressGuard } from '../../hooks/usePressGuard'
import { useStyles } from '../../hooks/useStyles'
import { useCheckoutState, usePricedCart, useRegister } from './CheckoutContext'
import FailedSale from './FailedSale'
import LastSale from './LastSale'
import ShortfallTicket from './ShortfallTicket'
import ShrinkGuard from './ShrinkGuard'
import TenderPanel from './TenderPanel'

/** isInline puts the dock in the flow of the side panel. */
export default function CheckoutDock({ isInline = false }) {
  const styles = useStyles(createStyles)
  const { drawerCounts, variantsById } = useRegister()
  const { tender, isWarningShown, unsavedSales, lastSale, controlsChangedAt } = useCheckoutState(
    (state) => state,
  )
  const { cart, totals } = usePricedCart()
  const isGuarded = usePressGuard(controlsChangedAt)

  const preview = previewPayment({ total: totals.total, payment: tender, drawerCounts })
  const failedSales = unsavedSales.filter((sale) => sale.errorMessage !== null)
  const isSaving = failedSales.length < unsavedSales.length
  const isResultShown = Boolean(lastSale?.isExpanded)
  const isIdle = isCartEmpty(cart) && !isSaving
  const expandedFailure = isIdle && !isResultShown ? failedSales.at(-1) : undefined
  const hasTicket = isResultShown || expandedFailure !== undefined
  const hasWarning = isWarningShown && preview.shortfall > 0
  const hasPanel = !hasTicket && !hasWarning && !(isIdle && variantsById.size === 0)

  return (
    <ShrinkGuard style={[isInline ? styles.inline : styles.overlay, isGuarded && styles.guarded]}>
      <View style={styles.backdrop} />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" style={styles.cardList}>
        {failedSales
          .filter((sale) => sale !== expandedFailure)
          .map((sale) => (
            <FailedSale key={sale.id} unsavedSale={sale} style={styles.card} />
          ))}
        {lastSale && <LastSale key={lastSale.sale.id} lastSale={lastSale} style={styles.card} />}
        {expandedFailure && (
          <FailedSale unsavedSale={expandedFailure} isExpanded style={styles.card} />
        )}
        {hasWarning && (
          <ShortfallTicket
            total={totals.total}
            tender={tender}
            shortfall={preview.shortfall}
            style={styles.card}
          />
        )}
      </ScrollView>
      {hasPanel && (
        <TenderPanel
          cart={cart}
          totals={totals}
          tender={tender}
          preview={preview}
          isSaving={isSaving}
          isFloating={!isInline}
        />
      )}
    </ShrinkGuard>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%' },
    inline: { maxHeight: '100%' },
    guarded: { pointerEvents: 'box-only' },
    // Hides the chips that would show between the cards and through a ticket's notches.
    backdrop: { position: 'absolute', inset: 0, top: SPACING.xl, backgroundColor: colors.page },
    cardList: { flexGrow: 0 },
    card: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
  })
