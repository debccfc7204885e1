// What a stock import will add and leave out, and the button that writes it.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppList from '../../components/AppList'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import FilterChips from '../../components/FilterChips'
import ListRow from '../../components/ListRow'
import Notice from '../../components/Notice'
import { SPACING } from '../../constants/theme'
import { formatCount, formatInteger } from '../../domain/text'
import StepFooter from './StepFooter'
import { findColumn, getColumnName, STOCK_FIELDS } from './stockColumns'
import { buildStockPreview } from './stockPreviewGroups'
import StockPreviewRow from './StockPreviewRow'
import SummaryCard from './SummaryCard'

function describeMappedColumns({ columns, columnMapping }) {
  const mappedColumns = STOCK_FIELDS.map(({ field }) => findColumn(columns, columnMapping[field]))
  return mappedColumns.filter(Boolean).map(getColumnName).join(' · ')
}

function getItemKey(item, index) {
  return String(index)
}

function getItemType(item) {
  return item.message ? 'issue' : 'row'
}

export default function StockPreview({
  result,
  variants,
  isSaving,
  errorMessage,
  onEditColumns,
  onImport,
}) {
  const { newRows, groups, fileWarnings, summary, limitMessage } = buildStockPreview(
    result,
    variants,
  )
  const [selectedLabel, setSelectedLabel] = useState(null)
  const group = groups.find(({ label }) => label === selectedLabel) ?? groups[0]
  const newCountText = formatCount(newRows.length, 'variant')
  const hasNewRows = newRows.length > 0

  const header = (
    <View style={styles.header}>
      <SummaryCard
        overline="Ready to add"
        figure={hasNewRows ? newCountText : 'Nothing new'}
        detail={summary}
      />
      <Card style={styles.columnsCard}>
        <ListRow
          icon="columns"
          title="Change columns"
          subtitle={describeMappedColumns(result)}
          onPress={onEditColumns}
        />
      </Card>
      {fileWarnings.map(({ message }) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <FilterChips
        label="Rows to show"
        options={groups.map(({ label, items }) => ({
          value: label,
          label: `${label} · ${formatInteger(items.length)}`,
        }))}
        value={group.label}
        onChange={setSelectedLabel}
      />
      {group.hint ? (
        <AppText variant="caption" tone="secondary">
          {group.hint}
        </AppText>
      ) : null}
    </View>
  )

  return (
    <>
      <AppList
        data={group.items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) => <StockPreviewRow item={item} issueHue={group.issueHue} />}
        ListHeaderComponent={header}
      />
      <StepFooter
        label={hasNewRows ? `Add ${newCountText}` : 'Nothing to add'}
        errorMessage={limitMessage ?? errorMessage}
        isDisabled={!hasNewRows || limitMessage !== null}
        isPending={isSaving}
        onPress={() => onImport(newRows)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  columnsCard: { paddingVertical: SPACING.xs },
})
