// One line of AppText, for a large amount, that shrinks to the available width.
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { TYPE_SCALE } from '../constants/theme'
import AppText from './AppText'

/** Returns an upper estimate of the width of text in Outfit Bold, in ems. */
function estimateEmWidth(text) {
  return [...text].reduce((width, character) => {
    if (/[.,:'\s]/.test(character)) return width + 0.3
    if (character === '1') return width + 0.45
    return width + (/[0-9a-ln-vx-z$€£¥+−-]/.test(character) ? 0.67 : 0.9)
  }, 0)
}

/** style applies to the container. fontSize overrides the size of the variant. */
export default function FitText({
  variant = 'figure',
  fontSize = TYPE_SCALE[variant].fontSize,
  maxFontSizeMultiplier = 1.3,
  style,
  children,
  ...textProps
}) {
  const [availableWidth, setAvailableWidth] = useState(null)
  // The phone's text size is applied here, so that the fit accounts for it.
  const fullFontSize = fontSize * Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier)
  const fullWidth = Math.ceil(estimateEmWidth([children].flat().join('')) * fullFontSize)
  const scale = availableWidth ? Math.min(1, availableWidth / fullWidth) : 1

  return (
    <View
      style={[styles.container, style]}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      {/* The spacer makes the measured width independent of the scaled font size. */}
      <View style={{ width: fullWidth }} />
      <AppText
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: fullFontSize * scale, lineHeight: Math.ceil(fullFontSize * 1.2) }}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
})
