// Assigns each denomination a hue.

// One hue per step of the 1-2-5 series, starting at 100 minor units.
const HUE_CYCLE = ['slate', 'cyan', 'violet', 'amber', 'green', 'pink', 'blue']
const FIRST_DIGIT_COUNT = 3

/** The hue depends on the denomination alone, so adding another denomination never changes it. */
export function getDenominationHue(denomination) {
  const digits = String(denomination)
  if (digits.length < FIRST_DIGIT_COUNT) return 'slate'
  const stepInDecade = [2, 5].filter((threshold) => Number(digits[0]) >= threshold).length
  const stepIndex = (digits.length - FIRST_DIGIT_COUNT) * 3 + stepInDecade
  return HUE_CYCLE[stepIndex % HUE_CYCLE.length]
}
