// Resolves the tone prop of text and icons.
const TONE_ALIASES = { default: 'text', secondary: 'textSecondary' }

/** tone is 'default', 'secondary', a palette role such as 'danger', or a hue name. */
export function getToneColor(colors, tone) {
  return colors.hues[tone]?.text ?? colors[TONE_ALIASES[tone] ?? tone]
}

/** Returns the tone of a signed amount. Zero and null have the default tone. */
export function getAmountTone(amount) {
  if (amount < 0) return 'danger'
  return amount > 0 ? 'positive' : 'default'
}
