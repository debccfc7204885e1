// A horizontally scrolling row of single-choice chips.
import { ScrollView, StyleSheet } from 'react-native'

import { SPACING } from '../constants/theme'
import Chip from './Chip'

/** options is [{ value, label, icon }]. The row extends over its parent's 16-point gutter. */
export default function FilterChips({ label, options, value, onChange, style }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
})
