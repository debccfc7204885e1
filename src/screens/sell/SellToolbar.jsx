// The controls above the chips: search, history, Rehearsal and categories.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import FilterChips from '../../components/FilterChips'
import IconButton from '../../components/IconButton'
import SearchField from '../../components/SearchField'
import Toggle from '../../components/Toggle'
import { SPACING } from '../../constants/theme'
import { useLayout } from '../../hooks/useLayout'

/** filter is the result of useVariantFilter. */
export default function SellToolbar({ filter, isRehearsal, onRehearsalChange, style }) {
  const navigation = useNavigation()
  const { isNarrow } = useLayout()
  const hasRoomForHistory = !isNarrow || filter.query === ''
  const categoryOptions = filter.categories.map((name) => ({ value: name, label: name }))

  return (
    <View style={[styles.toolbar, style]}>
      <View style={styles.row}>
        <SearchField
          placeholder={isNarrow ? 'Find' : 'Find an item'}
          aria-label="Find an item"
          value={filter.query}
          onChangeText={filter.setQuery}
          style={styles.search}
        />
        {hasRoomForHistory && (
          <IconButton
            variant="outline"
            icon="clock"
            label="Sales history"
            onPress={() => navigation.navigate('SalesHistory')}
          />
        )}
        <Toggle label="Rehearsal" tone="violet" value={isRehearsal} onChange={onRehearsalChange} />
      </View>
      {categoryOptions.length > 0 && (
        <FilterChips
          label="Category"
          options={[{ value: null, label: 'All' }, ...categoryOptions]}
          value={filter.category}
          onChange={filter.setCategory}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
})
