// A wrapping group of chips for one choice, or for several when value is an array.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import Chip from './Chip'

/** options is [{ value, label, icon, isDisabled }]. label is the accessibility label. */
export default function ChoiceChips({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}) {
  const isMultiple = Array.isArray(value)

  function selectOption(optionValue) {
    if (!isMultiple) onChange(optionValue)
    else if (value.includes(optionValue)) onChange(value.filter((item) => item !== optionValue))
    else onChange([...value, optionValue])
  }

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, style]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          isSelected={isMultiple ? value.includes(option.value) : option.value === value}
          isDisabled={isDisabled || option.isDisabled}
          onPress={() => selectOption(option.value)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
})
