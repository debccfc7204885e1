// A search input with a clear button.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADII, SPACING } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'
import AppTextInput from './AppTextInput'
import Icon from './Icon'
import IconButton from './IconButton'

/** placeholder is also the accessibility label. */
export default function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon
        name="search"
        size={18}
        tone={isFocused ? 'default' : 'secondary'}
        style={styles.icon}
      />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="x-circle"
          iconSize={18}
          tone="secondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.positive },
    icon: { marginLeft: SPACING.md, marginRight: SPACING.sm },
    input: { fontSize: 14 },
  })
