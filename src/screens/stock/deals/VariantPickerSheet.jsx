// Chooses the variants of a deal one by one, by product or by category.
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import AppList from '../../../components/AppList'
import AppText from '../../../components/AppText'
import Button from '../../../components/Button'
import Chip from '../../../components/Chip'
import SearchField from '../../../components/SearchField'
import Sheet from '../../../components/Sheet'
import { SPACING } from '../../../constants/theme'
import { formatInteger } from '../../../domain/text'
import { buildProductRows, getRowType, listCategories } from '../productRows'
import VariantPickerRow from './VariantPickerRow'

// The product row of a product with one variant stands for that variant.
function buildPickerRows(stock, searchText) {
  const soleVariantIds = new Set(
    stock.products
      .filter(({ variants }) => variants.length === 1)
      .map(({ variants }) => variants[0].id),
  )
  return buildProductRows(stock, searchText).filter((row) => !soleVariantIds.has(row.id))
}

/** value is the chosen variant ids. */
export default function VariantPickerSheet({ stock, otherDeals, value, onChange, onClose }) {
  const [searchText, setSearchText] = useState('')
  const selectedIds = new Set(value)
  const countSelected = (variants) => variants.filter(({ id }) => selectedIds.has(id)).length

  /** Selects all of the variants, or deselects them when all are selected. */
  function toggleVariants(variants) {
    const ids = new Set(variants.map(({ id }) => id))
    const otherIds = value.filter((id) => !ids.has(id))
    onChange(countSelected(variants) === variants.length ? otherIds : [...otherIds, ...ids])
  }

  function renderCategory(category) {
    const variants = stock.variants.filter((variant) => variant.category === category)
    return (
      <Chip
        key={category}
        role="checkbox"
        label={`All ${category}`}
        isSelected={countSelected(variants) === variants.length}
        onPress={() => toggleVariants(variants)}
      />
    )
  }

  function renderRow({ item: row }) {
    const variants = row.variants ?? [row.variant]
    return (
      <VariantPickerRow
        row={row}
        selectedCount={countSelected(variants)}
        otherDeals={otherDeals}
        onToggle={() => toggleVariants(variants)}
      />
    )
  }

  return (
    <Sheet
      title="Choose items"
      subtitle={`${formatInteger(value.length)} chosen`}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View style={styles.filters}>
        <SearchField
          placeholder="Find an item"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        {!searchText && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.categories}
          >
            {listCategories(stock.products).map(renderCategory)}
          </ScrollView>
        )}
      </View>
      <AppList
        data={buildPickerRows(stock, searchText)}
        extraData={value}
        renderItem={renderRow}
        getItemType={getRowType}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <AppText tone="secondary" align="center">
            No items match. Try part of a name or a category.
          </AppText>
        }
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs },
  search: { marginHorizontal: SPACING.lg },
  categories: { gap: 6, paddingHorizontal: SPACING.lg },
})
