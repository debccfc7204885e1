// Text in a variant of the type scale and a tone of the palette.
import { StyleSheet, Text } from 'react-native'

import { TYPE_SCALE } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import { getToneColor } from './toneColor'

export default function AppText({
  variant = 'body',
  tone = 'default',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme()
  const typeStyle = TYPE_SCALE[variant]
  return (
    <Text
      maxFontSizeMultiplier={typeStyle.fontSize > 20 ? 1.3 : 2}
      style={[
        typeStyle,
        { color: getToneColor(colors, tone), textAlign: align },
        isTabular && styles.tabular,
        style,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not lineHeight, so a frame rounded down gives the 4-point minimum.
  shrinkable: { lineHeight: undefined },
})
