// An unframed, themed, controlled TextInput.
import { startTransition, useOptimistic } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { FONT_FAMILIES, MIN_TOUCH_SIZE } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'

export default function AppTextInput({ value, onChangeText, style, ...inputProps }) {
  const { colors, isDark } = useTheme()
  // Inside an Overlay the new value arrives one commit after the keystroke. Rendering the old value
  // in between would reset the native text and move the cursor.
  const [text, setOptimisticText] = useOptimistic(value)

  function changeText(nextText) {
    startTransition(() => setOptimisticText(nextText))
    onChangeText(nextText)
  }

  return (
    <TextInput
      value={text}
      onChangeText={changeText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.positive}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.textRegular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
