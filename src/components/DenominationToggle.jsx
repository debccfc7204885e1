// A denomination that can be switched on and off: a bill in its hue when on, an outline when off.
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme'
import { useTheme } from '../context/ThemeContext'
import AppText from './AppText'
import { getDenominationHue } from './denominationHue'
import Icon from './Icon'
import PressableScale from './PressableScale'

export default function DenominationToggle({ denomination, money, isSelected, isLocked, onPress }) {
  const { colors } = useTheme()
  const hue = getDenominationHue(denomination)
  const tone = isSelected ? hue : 'secondary'
  const selectedIcon = isLocked ? 'lock' : 'check'
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.hues[hue].fill, borderColor: colors.transparent }
    : { borderColor: colors.controlBorder, borderStyle: 'dashed' }

  return (
    <PressableScale
      role="checkbox"
      aria-label={money.formatMoney(denomination)}
      aria-checked={isSelected}
      haptic="selection"
      isDisabled={isLocked}
      onPress={onPress}
      style={[styles.toggle, surfaceStyle]}
    >
      <Icon name={isSelected ? selectedIcon : 'plus'} size={14} tone={tone} />
      <AppText variant="amount" tone={tone}>
        {money.formatDenomination(denomination)}
      </AppText>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
})
