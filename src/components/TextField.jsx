// A labelled text input with a hint or an error below it.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import AppTextInput from './AppTextInput'
import Field from './Field'
import { getInputFrameStyle } from './inputFrame'

/** prefix and suffix are text inside the frame. ref and other props pass to the TextInput. */
export default function TextField({
  label,
  hint,
  errorMessage,
  prefix,
  suffix,
  isDisabled = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus(event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur(event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <View style={getInputFrameStyle(colors, { isFocused, hasError: !!errorMessage, isDisabled })}>
        {prefix ? (
          <AppText aria-hidden variant="cardTitle" tone="secondary">
            {prefix}
          </AppText>
        ) : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage || hint}
          readOnly={isDisabled}
          multiline={multiline}
          returnKeyType={multiline ? undefined : 'done'}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            multiline && styles.multiline,
            isDisabled && { color: colors.textSecondary },
            inputStyle,
          ]}
          {...inputProps}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 92,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
})
