// The cart's lines with their steppers, and the rarer ways to price and pay.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Chip from '../../components/Chip'
import IconButton from '../../components/IconButton'
import Stepper from '../../components/Stepper'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { usePressGuard } from '../../hooks/usePressGuard'
import { useStyles } from '../../hooks/useStyles'
import { useCheckoutStore, usePricedCart, useRegister } from './CheckoutContext'
import { describePricing } from './sellText'
import { useChangeQty } from './useChangeQty'

const MAX_INLINE_NAME_LENGTH = 36
const SHEET_LINKS = [
  { sheetName: 'typedTotal', icon: 'edit-2', label: 'Type a total' },
  { sheetName: 'customItem', icon: 'plus', label: 'Custom item' },
  { sheetName: 'severalBills', icon: 'layers', label: 'Several bills', needsFloat: true },
]

export default function CartEditor() {
  const styles = useStyles(createStyles)
  const { money } = useEvent()
  const { dispatch } = useCheckoutStore()
  const { hasFloat } = useRegister()
  const { cart, totals } = usePricedCart()
  // Opening the cart, like removing a line, moves a Remove button under the finger.
  const [removedCount, setRemovedCount] = useState(0)
  const isGuarded = usePressGuard(removedCount)

  return (
    <View collapsable={false} style={isGuarded && styles.guarded}>
      {cart.lines.map((line, index) => (
        <CartLine
          key={line.id}
          line={line}
          lineTotal={totals.lines[index].lineTotal}
          onRemoved={() => setRemovedCount(removedCount + 1)}
        />
      ))}
      {/* Always one line high, so that a deal appearing does not move the steppers of the sheet. */}
      <AppText variant="captionStrong" tone="positive" style={styles.pricing}>
        {describePricing(cart, totals, money)}
      </AppText>
      <View style={styles.links}>
        {SHEET_LINKS.map(({ sheetName, icon, label, needsFloat }) => (
          <Chip
            key={sheetName}
            role="button"
            icon={icon}
            label={label}
            isDisabled={needsFloat && !hasFloat}
            onPress={() => dispatch({ type: 'sheetOpened', sheetName })}
          />
        ))}
      </View>
    </View>
  )
}

function CartLine({ line, lineTotal, onRemoved }) {
  const styles = useStyles(createStyles)
  const { money } = useEvent()
  const { variantsById } = useRegister()
  const changeQty = useChangeQty()
  const remainingQty = variantsById.get(line.variantId)?.remainingQty
  const setQty = (qty) => changeQty({ item: line, qty, remainingQty })
  const name = <AppText variant="label">{line.name}</AppText>
  const isNameLong = line.name.length > MAX_INLINE_NAME_LENGTH

  function removeLine() {
    setQty(0)
    onRemoved()
  }

  return (
    <View style={styles.line}>
      {isNameLong && <View style={styles.longName}>{name}</View>}
      <View style={styles.texts}>
        {!isNameLong && name}
        <AppText variant="amount" isTabular>
          {money.formatAmount(lineTotal)}
        </AppText>
      </View>
      <Stepper label={`quantity of ${line.name}`} value={line.qty} min={1} onChange={setQty} />
      <IconButton
        icon="trash-2"
        iconSize={18}
        tone="secondary"
        label={`Remove ${line.name}`}
        onPress={removeLine}
        style={styles.removeButton}
      />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    guarded: { pointerEvents: 'box-only' },
    line: {
      flexWrap: 'wrap',
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: SPACING.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    longName: { width: '100%', marginBottom: SPACING.xs },
    texts: { flex: 1, marginRight: SPACING.sm },
    removeButton: { marginRight: -SPACING.md },
    pricing: { minHeight: 28, paddingTop: SPACING.sm },
    links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  })
