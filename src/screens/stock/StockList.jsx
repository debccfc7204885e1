// The searchable list of products and variants, with its toolbar and sheets.
import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppList from '../../components/AppList'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import IconButton from '../../components/IconButton'
import Screen from '../../components/Screen'
import SearchField from '../../components/SearchField'
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { getSharedDealId } from '../../domain/stock'
import { useLayout } from '../../hooks/useLayout'
import ProductRow from './ProductRow'
import { buildProductRows, getRowType } from './productRows'
import StockMenu from './StockMenu'
import StockSummary from './StockSummary'
import VariantActions from './VariantActions'
import VariantRow from './VariantRow'

export default function StockList({ stock }) {
  const navigation = useNavigation()
  const { isClosed } = useEvent()
  const { isNarrow } = useLayout()
  const listRef = useRef(null)
  const [searchText, setSearchText] = useState('')
  const [selection, setSelection] = useState(null)
  const rows = buildProductRows(stock, searchText)
  const selectedVariant = stock.variants.find((variant) => variant.id === selection?.variantId)
  const AddButton = isNarrow ? IconButton : Button

  function changeSearchText(text) {
    setSearchText(text)
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  function selectVariant(variantId) {
    setSelection({ variantId, sheetName: 'menu' })
  }

  function findProductDeal({ variants }) {
    const dealId = getSharedDealId(variants)
    return stock.deals.find(({ id }) => id === dealId)
  }

  function renderRow({ item: { type, product, variant, hasThumbnail, isLast } }) {
    if (type === 'product') return <ProductRow product={product} deal={findProductDeal(product)} />
    return (
      <VariantRow
        variant={variant}
        hasThumbnail={hasThumbnail}
        isLast={isLast}
        onSelect={selectVariant}
      />
    )
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <SearchField
        placeholder="Find a product"
        value={searchText}
        onChangeText={changeSearchText}
        style={styles.search}
      />
      <StockMenu />
      {!isClosed && (
        <AddButton
          variant="primary"
          icon="plus"
          label="Add"
          aria-label="Add a product"
          style={styles.addButton}
          onPress={() => navigation.navigate('ProductForm')}
        />
      )}
    </View>
  )

  return (
    <Screen toolbar={toolbar}>
      {rows.length === 0 ? (
        <EmptyState
          icons={['image', 'search', 'tag']}
          title="No products match"
          message="Try part of a name, a variant or a category."
          secondaryLabel="Show all products"
          onSecondary={() => setSearchText('')}
        />
      ) : (
        <AppList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          getItemType={getRowType}
          ItemSeparatorComponent={null}
          ListHeaderComponent={<StockSummary stock={stock} />}
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      {selectedVariant && (
        <VariantActions
          variant={selectedVariant}
          sheetName={selection.sheetName}
          onOpenSheet={(sheetName) => setSelection({ ...selection, sheetName })}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
  addButton: { minHeight: MIN_TOUCH_SIZE },
  list: { paddingTop: 0 },
})
