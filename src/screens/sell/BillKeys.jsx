// A key for each large denomination, and one for the rest and for several bills at once.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import { getDenominationHue } from '../../components/denominationHue'
import PressableScale from '../../components/PressableScale'
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useServices } from '../../context/ServicesContext'
import { useTheme } from '../../context/ThemeContext'
import { chooseBillKeys } from '../../domain/tender'
import { useCheckoutStore, useRegister } from './CheckoutContext'
import { useSellLayout } from './useSellLayout'
import { useTenderActions } from './useTenderActions'

const KEY_GAP = SPACING.xs
const KEY_TEXT_INSET = 12
const DIGIT_WIDTH_EM = 0.62
const FONT_SIZES = { min: 11, max: 22, word: 13 }
// Short numerals stay close in size to the longest one, so that the row reads as one set.
const MAX_FONT_SIZE_RATIO = 1.4
const ADD_BILL_ACTIONS = [{ name: 'addAnotherBill', label: 'Add another bill' }]

export default function BillKeys({ isDisabled }) {
  const { money } = useEvent()
  const { haptics } = useServices()
  const { dispatch } = useCheckoutStore()
  const { denominations } = useRegister()
  const { offerBill, holdBill } = useTenderActions()
  const rowWidth = useSellLayout().panelWidth - 2 * SPACING.lg + KEY_GAP

  const longestLength = money.formatDenomination(Math.max(...denominations)).length
  const minKeyWidth = Math.max(MIN_TOUCH_SIZE, longestLength * DIGIT_WIDTH_EM * FONT_SIZES.min)
  const { keyDenominations, hasOnlyCoinsLeft } = chooseBillKeys({
    denominations,
    maxKeyCount: Math.floor(rowWidth / (minKeyWidth + KEY_GAP)) - 1,
    minorUnitsPerUnit: 10 ** money.exponent,
  })
  const textWidth = rowWidth / (keyDenominations.length + 1) - KEY_GAP - KEY_TEXT_INSET
  const getFittingSize = (length) => Math.max(FONT_SIZES.min, textWidth / (length * DIGIT_WIDTH_EM))
  const maxFontSize = Math.min(FONT_SIZES.max, getFittingSize(longestLength) * MAX_FONT_SIZE_RATIO)
  const otherKeyText = hasOnlyCoinsLeft ? 'Coins' : 'More'

  function holdWithHaptic(denomination) {
    haptics.playSelection()
    holdBill(denomination)
  }

  return (
    <View style={styles.row}>
      {keyDenominations.map((denomination) => {
        const text = money.formatDenomination(denomination)
        return (
          <BillKey
            key={denomination}
            text={text}
            hue={getDenominationHue(denomination)}
            fontSize={Math.min(maxFontSize, getFittingSize(text.length))}
            aria-label={`Pay with ${text}`}
            isDisabled={isDisabled}
            onPress={() => offerBill(denomination)}
            onLongPress={() => holdWithHaptic(denomination)}
            accessibilityActions={ADD_BILL_ACTIONS}
            onAccessibilityAction={() => holdBill(denomination)}
          />
        )
      })}
      <BillKey
        text={otherKeyText}
        hue="slate"
        variant="action"
        fontSize={FONT_SIZES.word}
        aria-label={otherKeyText}
        accessibilityHint="Takes several bills and coins"
        isDisabled={isDisabled}
        onPress={() => dispatch({ type: 'sheetOpened', sheetName: 'severalBills' })}
      />
    </View>
  )
}

function BillKey({ text, hue, variant = 'title', fontSize, isDisabled, ...pressableProps }) {
  const hueColors = useTheme().colors.hues[hue]
  return (
    <PressableScale
      isDisabled={isDisabled}
      style={[styles.key, { backgroundColor: hueColors.fill }, isDisabled && styles.disabled]}
      {...pressableProps}
    >
      <View style={[styles.outline, { borderColor: hueColors.text }]} />
      <AppText variant={variant} tone={hue} allowFontScaling={false} style={{ fontSize }}>
        {text}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    borderRadius: RADII.control - 2,
  },
  outline: { position: 'absolute', inset: 3, borderRadius: 7, borderWidth: 1, opacity: 0.3 },
  disabled: { opacity: DISABLED_OPACITY },
})
