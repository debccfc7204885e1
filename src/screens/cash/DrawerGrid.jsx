// The pieces that the drawer should hold, one tile per denomination, largest first.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import BillTag from '../../components/BillTag'
import Card from '../../components/Card'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { sortAscending } from '../../domain/integerMath'
import { formatInteger } from '../../domain/text'

function getCountTone(count) {
  if (count < 0) return 'danger'
  return count === 0 ? 'secondary' : 'default'
}

export default function DrawerGrid({ drawerCounts }) {
  const { event, money } = useEvent()
  const denominations = sortAscending(event.denominations).reverse()

  return (
    <View style={styles.grid}>
      {denominations.map((denomination) => {
        const count = drawerCounts[denomination] ?? 0
        const countText = formatInteger(count)
        return (
          <View key={denomination} style={styles.cell}>
            <Card
              accessible
              aria-label={`${countText} × ${money.formatDenomination(denomination)} in the drawer`}
              style={styles.tile}
            >
              <BillTag denomination={denomination} money={money} />
              <View style={styles.figures}>
                <AppText variant="title" tone={getCountTone(count)} isTabular>
                  <AppText variant="action" tone="secondary" style={styles.multiplier}>
                    {'× '}
                  </AppText>
                  {countText}
                </AppText>
                <AppText variant="caption" tone={count < 0 ? 'danger' : 'secondary'} isTabular>
                  {money.formatAmount(denomination * count)}
                </AppText>
              </View>
            </Card>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  figures: { flexGrow: 1, alignItems: 'flex-end' },
  // A nested line height would override the line height of the whole line on Android.
  multiplier: { lineHeight: undefined },
})
