// The four things that can be done to the drawer.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import { MOVEMENT_KIND_LABELS } from '../../constants/recordLabels'
import { RADII, SPACING } from '../../constants/theme'
import { useStyles } from '../../hooks/useStyles'
import { MOVEMENT_TILES } from './cashLabels'

export default function CashActions({ onRecount }) {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const actions = [
    { title: 'Recount', icon: 'check-square', isPrimary: true, onPress: onRecount },
    ...['in', 'out', 'break'].map((kind) => ({
      title: MOVEMENT_KIND_LABELS[kind],
      icon: MOVEMENT_TILES[kind].icon,
      onPress: () => navigation.navigate('CashMovement', { kind }),
    })),
  ]

  function renderAction({ title, icon, isPrimary, onPress }) {
    const tone = isPrimary ? 'onAccent' : 'default'
    return (
      <Card
        key={title}
        aria-label={title}
        onPress={onPress}
        style={[styles.action, isPrimary && styles.primary]}
      >
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="action" tone={tone} align="center">
          {title}
        </AppText>
      </Card>
    )
  }

  // Pairs wrap as a whole, so large text gives two rows of two.
  return (
    <View style={styles.row}>
      <View style={styles.pair}>{actions.slice(0, 2).map(renderAction)}</View>
      <View style={styles.pair}>{actions.slice(2).map(renderAction)}</View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm - 2 },
    pair: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm - 2 },
    action: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.xs,
      paddingVertical: SPACING.sm + 2,
      borderRadius: RADII.control,
      backgroundColor: colors.page,
    },
    primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  })
