// StatTiles in rows of two.
import { StyleSheet, View } from 'react-native'
import StatTile from './StatTile'

/** tiles is a list of StatTile props. */
export default function StatGrid({ tiles }) {
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} style={styles.tile} {...tile} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { minWidth: '40%' },
})
