// Chooses the bills and coins of a cash box from a currency's presets, or by a typed amount.
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme'
import { sortAscending } from '../domain/integerMath'
import { denominationSchema, denominationsSchema } from '../domain/schemas/fields'
import { createMoneyTextSchema } from '../domain/schemas/formFields'
import AddValueSheet from './AddValueSheet'
import Button from './Button'
import DenominationToggle from './DenominationToggle'
import Field from './Field'

const LABEL = 'Bills and coins'
const CELL_PADDING_WIDTH = 46
const DIGIT_WIDTH = 10
const MIN_LABEL_LENGTH = 4

/** Returns how many equal cells fit the window when each must hold the longest of labels. */
function countColumns({ width, fontScale }, labels) {
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...labels.map((label) => label.length))
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg
  const cellWidth = CELL_PADDING_WIDTH + labelLength * DIGIT_WIDTH * fontScale
  return Math.max(1, Math.floor(gridWidth / cellWidth))
}

/** currency is an entry of CURRENCIES. lockedDenominations cannot be removed from value. */
export default function DenominationField({
  currency,
  money,
  value,
  lockedDenominations,
  errorMessage,
  onChange,
}) {
  const [isAdding, setIsAdding] = useState(false)
  const options = sortAscending(
    new Set([...currency.defaultDenominations, ...currency.optionalDenominations, ...value]),
  )
  const columnCount = countColumns(useWindowDimensions(), options.map(money.formatDenomination))
  // The width is a minimum, so that a label wider than the estimate still fits. The 0.1 absorbs pixel rounding.
  const cellStyle = [styles.cell, { minWidth: `${100 / columnCount - 0.1}%` }]
  const hint =
    lockedDenominations.length > 0
      ? 'Those with a lock are in a count or a sale, so they stay.'
      : 'Keep the ones that you take or give as change.'

  function toggleDenomination(denomination) {
    onChange(
      value.includes(denomination)
        ? value.filter((other) => other !== denomination)
        : sortAscending([...value, denomination]),
    )
  }

  return (
    <Field label={LABEL} hint={hint} errorMessage={errorMessage}>
      <View role="group" aria-label={LABEL} style={styles.options}>
        {options.map((denomination) => (
          <View key={denomination} style={cellStyle}>
            <DenominationToggle
              denomination={denomination}
              money={money}
              isSelected={value.includes(denomination)}
              isLocked={lockedDenominations.includes(denomination)}
              onPress={() => toggleDenomination(denomination)}
            />
          </View>
        ))}
        <View style={cellStyle}>
          <Button
            variant="secondary"
            size="small"
            label="Other…"
            aria-label="Other bill or coin"
            onPress={() => setIsAdding(true)}
          />
        </View>
      </View>
      {isAdding && (
        <AddValueSheet
          title="Add a bill or coin"
          label="Value"
          prefix={money.symbol}
          inputMode={money.exponent === 0 ? 'numeric' : 'decimal'}
          values={value}
          textSchema={createMoneyTextSchema(denominationSchema, money)}
          listSchema={denominationsSchema}
          onChange={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
})
