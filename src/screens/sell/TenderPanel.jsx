// The cart's total, the bill keys and the ways to pay, at one height in every state.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { RADII, SPACING } from '../../constants/theme'
import { isCartEmpty } from '../../domain/cart'
import { isTenderEmpty } from '../../domain/tender'
import { useStyles } from '../../hooks/useStyles'
import BillKeys from './BillKeys'
import CartSummary from './CartSummary'
import { useRegister } from './CheckoutContext'
import ConfirmRow from './ConfirmRow'
import PaymentKeys from './PaymentKeys'

/** preview is the result of previewPayment for tender. */
export default function TenderPanel({ cart, totals, tender, preview, isSaving, isFloating }) {
  const styles = useStyles(createStyles)
  const { hasFloat } = useRegister()
  const isEmpty = isCartEmpty(cart)
  const isCovered = !isTenderEmpty(tender) && !preview.owedAmount

  return (
    <View style={[styles.panel, isFloating ? styles.floating : styles.inline]}>
      <CartSummary
        cart={cart}
        totals={totals}
        tender={tender}
        owedAmount={preview.owedAmount}
        isSaving={isSaving}
      />
      {hasFloat ? (
        <>
          <BillKeys isDisabled={isEmpty} />
          {isCovered ? (
            <ConfirmRow total={totals.total} preview={preview} />
          ) : (
            <PaymentKeys total={totals.total} tender={tender} isDisabled={isEmpty} />
          )}
        </>
      ) : (
        <FloatPrompt />
      )}
    </View>
  )
}

function FloatPrompt() {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  return (
    <>
      <View style={styles.promptText}>
        <AppText variant="detail" tone="secondary">
          Count the bills in your cash box, even if there are none, so that every sale shows its
          change.
        </AppText>
      </View>
      <Button label="Count the float" icon="inbox" onPress={() => navigation.navigate('Cash')} />
    </>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 10,
      backgroundColor: colors.panel,
    },
    floating: {
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      boxShadow: `0 -4px 16px ${colors.shadow}`,
    },
    inline: { borderTopWidth: 1, borderColor: colors.border },
    promptText: { justifyContent: 'center', minHeight: 50 },
  })
