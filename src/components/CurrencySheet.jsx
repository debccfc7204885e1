// A searchable sheet of every currency.
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { SPACING } from '../constants/theme'
import { searchCurrencies } from '../domain/currencySearch'
import AppList from './AppList'
import Divider from './Divider'
import EmptyState from './EmptyState'
import Icon from './Icon'
import ListRow from './ListRow'
import SearchField from './SearchField'
import Sheet from './Sheet'

export default function CurrencySheet({ selectedCode, onSelect, onClose }) {
  const [query, setQuery] = useState('')
  const currencies = searchCurrencies(query, selectedCode)

  function renderCurrency({ item: { code, name, symbol } }) {
    const isSelected = code === selectedCode
    return (
      <ListRow
        role="radio"
        aria-label={`${name}, ${code}`}
        aria-checked={isSelected}
        title={name}
        subtitle={symbol === code ? code : `${code} · ${symbol}`}
        trailing={isSelected && <Icon name="check" tone="positive" />}
        hasChevron={false}
        onPress={() => onSelect(code)}
      />
    )
  }

  return (
    <Sheet title="Currency" isScrollable={false} onClose={onClose}>
      <SearchField
        placeholder="Search by name or code"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {currencies.length === 0 ? (
        <EmptyState
          icons={['dollar-sign', 'search', 'globe']}
          title="No such currency"
          message="Try its English name or its three-letter code, such as yen or JPY."
        />
      ) : (
        // The key returns the list to its top when the results change.
        <AppList
          key={query}
          data={currencies}
          keyExtractor={(currency) => currency.code}
          renderItem={renderCurrency}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg },
})
