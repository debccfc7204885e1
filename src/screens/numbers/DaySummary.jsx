// The sales figures of one day.
import AppText from '../../components/AppText'
import FigureHero from '../../components/FigureHero'
import { useEvent } from '../../context/EventContext'
import { formatWeekdayDate } from '../../domain/dates'
import { describeHours, formatOptionalAmount } from '../../domain/figureText'
import { formatCount } from '../../domain/text'
import ExplainedTiles from './ExplainedTiles'
import { describeRevenueSplit, EXPLANATION_HINT } from './summaryText'

function listTiles(figures, money) {
  return [
    {
      topic: 'dayCosts',
      label: 'Cost of goods',
      value: money.formatMoney(figures.costOfGoods),
      detail: `${formatCount(figures.itemCount, 'item')} sold`,
      edge: 'orange',
    },
    {
      topic: 'dayPerHour',
      label: 'Revenue per hour',
      value: formatOptionalAmount(figures.revenuePerHour, money.formatMoney),
      detail: describeHours(figures.sellingHours),
      edge: 'violet',
    },
  ]
}

export default function DaySummary({ figures, onExplain }) {
  const { money } = useEvent()

  return (
    <>
      <FigureHero
        label={`Revenue · ${formatWeekdayDate(figures.localDate)}`}
        note={formatCount(figures.saleCount, 'sale')}
        value={money.formatMoney(figures.revenue)}
        caption={describeRevenueSplit(figures, money)}
        accessibilityHint={EXPLANATION_HINT}
        onPress={() => onExplain('revenue')}
      />
      <ExplainedTiles tiles={listTiles(figures, money)} onExplain={onExplain} />
      <AppText variant="caption" tone="secondary" align="center">
        Net, expenses and stock are under Whole event.
      </AppText>
    </>
  )
}
