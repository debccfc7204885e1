// A tab's icon, on a tinted pill while the tab is selected.
import { StyleSheet, View } from 'react-native'
import Icon from '../components/Icon'
import { RADII } from '../constants/theme'
import { useStyles } from '../hooks/useStyles'

export default function TabIcon({ name, color, isSelected }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <Icon name={name} size={20} color={color} />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 48,
      height: 28,
      borderRadius: RADII.pill,
    },
    selectedPill: { backgroundColor: colors.hues.green.fill },
  })
