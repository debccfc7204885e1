// A labelled button that looks like an input and opens a picker.
import { StyleSheet } from 'react-native'

import { SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import Field from './Field'
import Icon from './Icon'
import { getInputFrameStyle } from './inputFrame'
import PressableScale from './PressableScale'

/** value is the displayed text. children render below the button. */
export default function SelectField({
  label,
  value,
  hint,
  errorMessage,
  icon = 'chevron-down',
  isOpen = false,
  isDisabled = false,
  onPress,
  style,
  children,
}) {
  const { colors } = useTheme()
  const frameStyle = getInputFrameStyle(colors, {
    isFocused: isOpen,
    hasError: !!errorMessage,
    isDisabled,
  })
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <PressableScale
        aria-label={`${label}, ${value}`}
        aria-expanded={isOpen}
        isDisabled={isDisabled}
        pressedScale={0.98}
        onPress={onPress}
        style={frameStyle}
      >
        <AppText variant="reading" tone={isDisabled ? 'secondary' : 'default'} style={styles.value}>
          {value}
        </AppText>
        <Icon name={isDisabled ? 'lock' : icon} size={18} tone="secondary" />
      </PressableScale>
      {children}
    </Field>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
})
