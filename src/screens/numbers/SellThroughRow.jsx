// One slice of the sell-through card: its top, a product, a variant or its bottom.
import { StyleSheet } from 'react-native'
import Card from '../../components/Card'
import FigureCard from '../../components/FigureCard'
import ShareRow from '../../components/ShareRow'
import { RADII } from '../../constants/theme'
import { describeSoldShare } from '../../domain/figureText'
import { calculateSellThrough } from '../../domain/metrics'
import { formatPercent } from '../../domain/moneyFormat'

export default function SellThroughRow({ row, onExplain }) {
  if (row.type === 'header') {
    return (
      <FigureCard title="Sell-through by product" onExplain={onExplain} style={styles.noBottom} />
    )
  }
  if (row.type === 'footer') return <Card style={[styles.noTop, styles.footer]} />

  const sellThrough = calculateSellThrough(row)
  return (
    <Card style={[styles.noTop, styles.noBottom]}>
      <ShareRow
        name={row.name}
        detail={describeSoldShare(row)}
        value={formatPercent(sellThrough)}
        ratio={sellThrough}
        isNested={row.type === 'variant'}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  noTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  noBottom: {
    paddingBottom: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  footer: { height: RADII.card },
})
