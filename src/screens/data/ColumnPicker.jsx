// A sheet that lists a file's columns with their first values, to choose one for a stock field.
import AppList from '../../components/AppList'
import HueTile from '../../components/HueTile'
import Icon from '../../components/Icon'
import ListRow from '../../components/ListRow'
import Sheet from '../../components/Sheet'
import {
  describeSampleValues,
  getColumnLetters,
  getColumnName,
  NO_COLUMN_LABEL,
} from './stockColumns'

const NO_COLUMN = { index: null, header: NO_COLUMN_LABEL, sampleValues: [] }

/** stockField is an entry of STOCK_FIELDS. value is a column index or null: onChange(field, value). */
export default function ColumnPicker({ stockField, columns, value, onChange, onClose }) {
  function renderColumn({ item: column }) {
    const isSelected = column.index === value
    const tileProps =
      column === NO_COLUMN ? { icon: 'minus' } : { text: getColumnLetters(column.index) }
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<HueTile size={40} hue={isSelected ? 'green' : 'slate'} {...tileProps} />}
        title={getColumnName(column)}
        subtitle={describeSampleValues(column)}
        trailing={isSelected && <Icon name="check" tone="positive" />}
        hasChevron={false}
        onPress={() => onChange(stockField.field, column.index)}
      />
    )
  }

  return (
    <Sheet title={`${stockField.label} column`} isScrollable={false} onClose={onClose}>
      <AppList
        data={stockField.isRequired ? columns : [NO_COLUMN, ...columns]}
        extraData={value}
        keyExtractor={(column) => String(column.index)}
        ItemSeparatorComponent={null}
        renderItem={renderColumn}
      />
    </Sheet>
  )
}
