// The price chips under their toolbar. On a short screen the toolbar scrolls away with them.
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import AppList from '../../components/AppList'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { SPACING } from '../../constants/theme'
import { useCheckoutStore } from './CheckoutContext'
import PriceChip from './PriceChip'
import SellToolbar from './SellToolbar'
import { useSellLayout } from './useSellLayout'
import { useVariantFilter } from './useVariantFilter'

// Constant, and enough for a sale's ticket, so that no change in the dock moves a chip.
const DOCK_CLEARANCE = 244
const PICTURE_HEIGHTS = { short: 44, regular: 54, tablet: 96 }

function getPictureHeight(variants, { isWide, isShort }) {
  if (!variants.some((variant) => variant.photoId ?? variant.productPhotoId)) return 0
  if (isShort) return PICTURE_HEIGHTS.short
  return isWide ? PICTURE_HEIGHTS.tablet : PICTURE_HEIGHTS.regular
}

function renderChip({ item, extraData: pictureHeight }) {
  return <PriceChip variant={item} pictureHeight={pictureHeight} />
}

export default function ChipGrid({ variants, ...toolbarProps }) {
  const { dispatch } = useCheckoutStore()
  const { isWide, isShort, columnCount, fontScale } = useSellLayout()
  const filter = useVariantFilter(variants)
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter.query, filter.category])

  const toolbarStyle = isShort ? styles.scrollingToolbar : styles.pinnedToolbar
  const toolbar = <SellToolbar filter={filter} style={toolbarStyle} {...toolbarProps} />
  const paddingBottom = isWide ? SPACING.sm : DOCK_CLEARANCE * Math.max(1, fontScale)

  return (
    <>
      {!isShort && toolbar}
      <AppList
        ref={listRef}
        data={filter.matchingVariants}
        renderItem={renderChip}
        extraData={getPictureHeight(variants, { isWide, isShort })}
        numColumns={columnCount}
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={null}
        ListHeaderComponent={isShort ? toolbar : null}
        ListEmptyComponent={<NoMatches query={filter.query} />}
        ListFooterComponent={
          <Button
            variant="text"
            icon="plus"
            label="Sell a custom item"
            onPress={() => dispatch({ type: 'sheetOpened', sheetName: 'customItem' })}
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </>
  )
}

function NoMatches({ query }) {
  return (
    <View style={styles.noMatches}>
      <AppText role="heading" variant="header" align="center" numberOfLines={2}>
        {`No item matches “${query.trim()}”`}
      </AppText>
      <AppText tone="secondary" align="center">
        Try fewer letters, or a product or category name.
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pinnedToolbar: { paddingHorizontal: SPACING.lg },
  scrollingToolbar: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  content: { paddingHorizontal: SPACING.md, paddingTop: 2 },
  noMatches: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
})
