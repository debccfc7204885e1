// The cart and the checkout beside the grid, on a tablet or in landscape.
import { ScrollView, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Icon from '../../components/Icon'
import { SPACING } from '../../constants/theme'
import { isCartEmpty } from '../../domain/cart'
import { useStyles } from '../../hooks/useStyles'
import CartEditor from './CartEditor'
import { useCheckoutState } from './CheckoutContext'
import CheckoutDock from './CheckoutDock'
import { useSellLayout } from './useSellLayout'

export default function SidePanel() {
  const styles = useStyles(createStyles)
  const { panelWidth, isShort } = useSellLayout()
  const isEmpty = useCheckoutState((state) => isCartEmpty(state.cart))

  return (
    <View style={[styles.panel, { width: panelWidth }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.cart}
        contentContainerStyle={styles.cartContent}
      >
        {!isEmpty && <CartEditor />}
        {isEmpty && !isShort && (
          <View style={styles.emptyCart}>
            <Icon name="shopping-bag" size={28} tone="secondary" />
            <AppText tone="secondary">The items you tap are listed here</AppText>
          </View>
        )}
      </ScrollView>
      <CheckoutDock isInline />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { borderLeftWidth: 1, borderColor: colors.border },
    cart: { flex: 1 },
    cartContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
    emptyCart: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  })
