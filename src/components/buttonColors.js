// The colours of each variant of Button and IconButton.

/** Returns { backgroundColor, borderColor, color }. */
export function getButtonColors(colors, variant) {
  const [backgroundColor, color, borderColor = colors.transparent] = {
    primary: [colors.accent, colors.onAccent],
    dark: [colors.inverse, colors.onInverse],
    secondary: [colors.card, colors.text, colors.border],
    outline: [colors.page, colors.text, colors.border],
    text: [colors.transparent, colors.positive],
    plain: [colors.transparent, colors.text],
    destructive: [colors.hues.red.fill, colors.hues.red.text],
  }[variant]
  return { backgroundColor, borderColor, color }
}
