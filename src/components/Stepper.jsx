// A whole number between minus and plus buttons. Typed digits are committed on each change.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { MAX_QTY } from '../constants/limits'
import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../constants/theme'
import AppTextInput from './AppTextInput'
import IconButton from './IconButton'

/** The input is labelled label, and the buttons "Decrease {label}" and "Increase {label}". */
export default function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_QTY,
  isDisabled = false,
  style,
}) {
  // Holds typed text that is empty or below min, so that it can be replaced digit by digit.
  const [draft, setDraft] = useState(null)
  const text = draft?.value === value ? draft.text : String(value)

  function changeText(typedText) {
    if (!/^\d*$/.test(typedText)) return
    const typedValue = Number(typedText)
    const nextValue = Math.min(max, Math.max(min, typedValue))
    setDraft(typedText === '' || typedValue < min ? { text: typedText, value: nextValue } : null)
    onChange(nextValue)
  }

  function stepBy(increment) {
    setDraft(null)
    onChange(value + increment)
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        variant="outline"
        icon="minus"
        iconSize={18}
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value <= min}
        onPress={() => stepBy(-1)}
      />
      <AppTextInput
        aria-label={label}
        value={text}
        onChangeText={changeText}
        onBlur={() => setDraft(null)}
        readOnly={isDisabled}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.1}
        style={[styles.input, text.length > 3 && styles.longInput]}
      />
      <IconButton
        variant="outline"
        icon="plus"
        iconSize={18}
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= max}
        onPress={() => stepBy(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TOUCH_SIZE * 3 },
  input: {
    width: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.displayBold,
    fontSize: 22,
  },
  longInput: { fontSize: 16 },
})
