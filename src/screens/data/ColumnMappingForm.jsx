// Lets the vendor say which column holds which stock field.
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import Notice from '../../components/Notice'
import SelectField from '../../components/SelectField'
import { SPACING } from '../../constants/theme'
import ColumnPicker from './ColumnPicker'
import StepFooter from './StepFooter'
import {
  assignColumn,
  describeSampleValues,
  findColumn,
  getColumnName,
  NO_COLUMN_LABEL,
  STOCK_FIELDS,
} from './stockColumns'

export default function ColumnMappingForm({ columns, initialMapping, question, onSubmit }) {
  const [columnMapping, setColumnMapping] = useState(initialMapping)
  const [editedField, setEditedField] = useState(null)

  function selectColumn(field, columnIndex) {
    setColumnMapping(assignColumn(columnMapping, field, columnIndex))
    setEditedField(null)
  }

  function renderField(stockField) {
    const column = findColumn(columns, columnMapping[stockField.field])
    const emptyLabel = stockField.isRequired ? 'Choose a column' : NO_COLUMN_LABEL
    return (
      <SelectField
        key={stockField.field}
        label={stockField.label}
        value={column ? getColumnName(column) : emptyLabel}
        hint={column && describeSampleValues(column)}
        isOpen={stockField === editedField}
        onPress={() => setEditedField(stockField)}
      />
    )
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Notice tone="warning" icon="help-circle" message={question} />
        {STOCK_FIELDS.map(renderField)}
      </ScrollView>
      <StepFooter label="Preview" onPress={() => onSubmit(columnMapping)} />
      {editedField && (
        <ColumnPicker
          stockField={editedField}
          columns={columns}
          value={columnMapping[editedField.field]}
          onChange={selectColumn}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
})
