// One-tap ways to make up the rest of a broken bill.
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { listBreakOptions } from '../../domain/cashExchange'
import { describePieces } from '../../domain/cashText'
import { addCounts } from '../../domain/denominationCounts'

/** onApply receives the inCounts that balance the exchange. */
export default function BreakOptions({ exchange, onApply }) {
  const { event, money } = useEvent()
  return (
    <View style={styles.row}>
      {listBreakOptions(exchange, event.denominations).map((counts) => {
        const label = `Get ${describePieces(counts, money)}`
        return (
          <Button
            key={label}
            variant="dark"
            size="small"
            label={label}
            onPress={() => onApply(addCounts(exchange.inCounts, counts))}
            style={styles.option}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1 },
})
