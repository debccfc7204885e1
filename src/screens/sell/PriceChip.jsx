// One variant on the Sell grid. A press adds one to the cart.
import { Keyboard, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Photo from '../../components/Photo'
import PressableScale from '../../components/PressableScale'
import { DISABLED_OPACITY, RADII, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useTheme } from '../../context/ThemeContext'
import { createVariantItem, getLineQty } from '../../domain/cart'
import { isBelowThreshold } from '../../domain/stock'
import { formatInteger } from '../../domain/text'
import { useStyles } from '../../hooks/useStyles'
import { useCheckoutState, useCheckoutStore } from './CheckoutContext'
import { describeRemaining } from './sellText'
import { useChangeQty } from './useChangeQty'

// The most characters of price and quantity that share one line of the narrowest chip.
const MAX_INLINE_LENGTH = 7
const MAX_PRICE_LENGTH_BESIDE_PHOTO = 6

function getRemainingTone(variant, tone) {
  const isAlarming = variant.remainingQty < 0 || isBelowThreshold(variant)
  return isAlarming && variant.remainingQty !== 0 ? 'red' : tone
}

/** A photo takes the corner beside the price, so it adds no row and never lies under text. */
export default function PriceChip({ variant, photoSize }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const { money } = useEvent()
  const store = useCheckoutStore()
  const changeQty = useChangeQty()
  const cartQty = useCheckoutState((state) => getLineQty(state.cart, variant.id))

  const { label, remainingQty, chipColor } = variant
  const productName = variant.productName === label ? null : variant.productName
  const photoId = variant.photoId ?? variant.productPhotoId
  const priceText = money.formatAmount(variant.price)
  const remainingText = describeRemaining(remainingQty)
  const isSoldOut = remainingQty <= 0
  const tone = isSoldOut ? 'secondary' : chipColor
  const mainTone = isSoldOut ? 'secondary' : 'default'
  // Decided by availableQty, which a sale does not change, so the chip keeps its height.
  const isInline =
    !photoId && `${priceText}${formatInteger(variant.availableQty)}`.length <= MAX_INLINE_LENGTH

  function addToCart() {
    Keyboard.dismiss()
    const qty = getLineQty(store.getState().cart, variant.id) + 1
    changeQty({ item: createVariantItem(variant), qty, remainingQty })
  }

  return (
    <PressableScale
      aria-label={[productName, label, priceText, '·', remainingText].filter(Boolean).join(' ')}
      // TalkBack keeps the previous text when the value becomes undefined.
      aria-valuetext={cartQty > 0 ? `${cartQty} in the cart` : ''}
      onPress={addToCart}
      style={[
        styles.chip,
        { backgroundColor: isSoldOut ? colors.card : colors.hues[chipColor].fill },
      ]}
    >
      <View style={styles.names}>
        {productName ? (
          <AppText variant="micro" tone={tone} numberOfLines={1}>
            {productName}
          </AppText>
        ) : null}
        <AppText variant="action" tone={mainTone} numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      </View>
      <View
        style={[
          styles.footer,
          priceText.length > MAX_PRICE_LENGTH_BESIDE_PHOTO && styles.stackedFooter,
        ]}
      >
        <View style={[styles.figures, isInline && styles.inlineFigures]}>
          <AppText variant="amount" tone={mainTone} numberOfLines={1} adjustsFontSizeToFit>
            {priceText}
          </AppText>
          <AppText variant="micro" tone={getRemainingTone(variant, tone)} numberOfLines={1}>
            {isInline ? `· ${remainingText}` : remainingText}
          </AppText>
        </View>
        {photoId ? (
          <Photo
            photoId={photoId}
            style={[
              styles.photo,
              { width: photoSize, height: photoSize },
              isSoldOut && styles.dimmed,
            ]}
          />
        ) : null}
      </View>
      {isSoldOut && cartQty === 0 && <View style={[styles.outline, styles.soldOutOutline]} />}
      {cartQty > 0 && (
        <>
          <View style={[styles.outline, { borderColor: colors.hues[chipColor].text }]} />
          <View style={styles.badge}>
            <AppText variant="action" tone="onInverse" maxFontSizeMultiplier={1.3}>
              {cartQty}
            </AppText>
          </View>
        </>
      )}
    </PressableScale>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: { flexGrow: 1, minHeight: 90, margin: SPACING.xs, borderRadius: RADII.card },
    names: { flexGrow: 1, paddingLeft: 10, paddingRight: 6, paddingTop: SPACING.sm },
    label: { fontSize: 15, lineHeight: 19 },
    footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
    stackedFooter: { flexDirection: 'column' },
    figures: {
      alignSelf: 'stretch',
      justifyContent: 'flex-end',
      maxWidth: '100%',
      paddingLeft: 10,
      paddingRight: SPACING.xs,
      paddingBottom: SPACING.sm,
    },
    photo: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.control,
      borderBottomRightRadius: RADII.card,
    },
    dimmed: { opacity: DISABLED_OPACITY },
    inlineFigures: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'baseline', gap: 3 },
    outline: { position: 'absolute', inset: 0, borderRadius: RADII.card, borderWidth: 2 },
    soldOutOutline: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlBorder,
      opacity: 0.5,
    },
    badge: {
      position: 'absolute',
      top: -SPACING.xs,
      right: -SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 26,
      minHeight: 26,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.page,
      backgroundColor: colors.inverse,
    },
  })
