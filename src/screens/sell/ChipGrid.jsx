// The price chips under the change banner and the toolbar, which scrolls away on a short screen.
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import AppList from '../../components/AppList'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { SPACING } from '../../constants/theme'
import ChangeBanner from './ChangeBanner'
import { useCheckoutStore } from './CheckoutContext'
import PriceChip from './PriceChip'
import SellToolbar from './SellToolbar'
import { useSellLayout } from './useSellLayout'
import { useVariantFilter } from './useVariantFilter'

// Constant, and enough for a sale's ticket, so that no change in the dock moves a chip.
const DOCK_CLEARANCE = 244

function renderChip({ item, extraData: photoSize }) {
  return <PriceChip variant={item} photoSize={photoSize} />
}

export default function ChipGrid({ variants, ...toolbarProps }) {
  const { dispatch } = useCheckoutStore()
  const { isWide, isShort, columnCount, photoSize, fontScale } = useSellLayout()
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
      <View style={styles.banner}>
        <ChangeBanner />
      </View>
      {!isShort && toolbar}
      <AppList
        ref={listRef}
        data={filter.matchingVariants}
        renderItem={renderChip}
        extraData={photoSize}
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
  banner: { paddingHorizontal: SPACING.lg },
  pinnedToolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  scrollingToolbar: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  content: { paddingHorizontal: SPACING.md, paddingTop: 2 },
  noMatches: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
})
