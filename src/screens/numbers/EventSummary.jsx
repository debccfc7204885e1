// The net result with break-even progress, above the four main figures of the whole event.
import { StyleSheet } from 'react-native'
import FigureHero from '../../components/FigureHero'
import ProgressBar from '../../components/ProgressBar'
import { getAmountTone } from '../../components/toneColor'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import {
  describeHours,
  describeMargin,
  describeSoldShare,
  formatOptionalAmount,
} from '../../domain/figureText'
import { formatPercent } from '../../domain/moneyFormat'
import ExplainedTiles from './ExplainedTiles'
import { describeBreakEven, describeRevenueSplit, EXPLANATION_HINT } from './summaryText'

function listTiles(figures, money) {
  const netPerHourText = formatOptionalAmount(figures.netPerHour, money.formatAmount)
  return [
    {
      topic: 'revenue',
      label: 'Revenue',
      value: money.formatMoney(figures.revenue),
      detail: describeRevenueSplit(figures, money),
      edge: 'green',
    },
    {
      topic: 'sellThrough',
      label: 'Sell-through',
      value: formatPercent(figures.sellThrough),
      detail: describeSoldShare(figures),
      edge: 'cyan',
    },
    {
      topic: 'costs',
      label: 'Cost of goods',
      value: money.formatMoney(figures.costOfGoods),
      detail: `Expenses ${money.formatAmount(figures.expenseTotal)}`,
      edge: 'orange',
    },
    {
      topic: 'perHour',
      label: 'Revenue per hour',
      value: formatOptionalAmount(figures.revenuePerHour, money.formatMoney),
      detail: `Net ${netPerHourText} · ${describeHours(figures.sellingHours)}`,
      edge: 'violet',
    },
  ]
}

export default function EventSummary({ figures, onExplain }) {
  const { money } = useEvent()

  return (
    <>
      <FigureHero
        label="Net"
        note={describeMargin(figures.margin)}
        value={money.formatSignedMoney(figures.net)}
        tone={getAmountTone(figures.net)}
        caption={describeBreakEven(figures, money)}
        accessibilityHint={EXPLANATION_HINT}
        onPress={() => onExplain('net')}
      >
        {figures.breakEvenRatio !== null && (
          <ProgressBar
            ratio={figures.breakEvenRatio}
            label="Break-even progress"
            height={8}
            style={styles.progress}
          />
        )}
      </FigureHero>
      <ExplainedTiles tiles={listTiles(figures, money)} onExplain={onExplain} />
    </>
  )
}

const styles = StyleSheet.create({
  progress: { marginVertical: SPACING.xs },
})
