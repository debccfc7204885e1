// The pieces of a { [denomination]: count } map as wrapping BillTags, largest first.
import { StyleSheet, View } from 'react-native'

import { SPACING } from '../constants/theme'
import { listPieces } from '../domain/denominationCounts'
import BillTag from './BillTag'

export default function BillList({ counts, money, size, style }) {
  return (
    <View style={[styles.list, style]}>
      {listPieces(counts).map(({ denomination, count }) => (
        <BillTag
          key={denomination}
          denomination={denomination}
          count={count}
          money={money}
          size={size}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.sm },
})
