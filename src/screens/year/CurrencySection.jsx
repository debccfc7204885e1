// A year's totals, events, best sellers and expenses in one currency.
import BestSellersCard from '../../components/BestSellersCard'
import FigureCard from '../../components/FigureCard'
import FigureHero from '../../components/FigureHero'
import SectionHeader from '../../components/SectionHeader'
import ShareRow from '../../components/ShareRow'
import StatGrid from '../../components/StatGrid'
import { getAmountTone } from '../../components/toneColor'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { describeMargin } from '../../domain/figureText'
import { createMoneyFormat, formatPercent } from '../../domain/moneyFormat'
import { formatCount } from '../../domain/text'
import EventComparisonCard from './EventComparisonCard'

function describeEventCount(events) {
  const countText = formatCount(events.length, 'event')
  const unfinishedCount = events.filter((event) => event.status !== 'closed').length
  return unfinishedCount === 0 ? countText : `${countText} · ${unfinishedCount} not closed yet`
}

export default function CurrencySection({ year, summary, hasHeading }) {
  const { events, expenseCategories, expenseTotal } = summary
  const money = createMoneyFormat(summary)
  const tiles = [
    {
      label: 'Revenue',
      value: money.formatMoney(summary.revenue),
      detail: formatCount(summary.saleCount, 'sale'),
    },
    {
      label: 'Expenses',
      value: money.formatMoney(expenseTotal),
      detail: `Cost of goods ${money.formatAmount(summary.costOfGoods)}`,
      edge: 'orange',
    },
  ]

  return (
    <>
      {hasHeading && <SectionHeader title={`Events in ${summary.currency}`} />}
      <FigureHero
        label={`Net in ${year}`}
        note={describeMargin(summary.margin)}
        value={money.formatSignedMoney(summary.net)}
        tone={getAmountTone(summary.net)}
        caption={describeEventCount(events)}
      />
      <StatGrid tiles={tiles} />
      <EventComparisonCard events={events} money={money} />
      <BestSellersCard items={summary.items} money={money} />
      {expenseCategories.length > 0 && (
        <FigureCard title="Expenses by category">
          {expenseCategories.map(({ category, amount }) => (
            <ShareRow
              key={category}
              name={EXPENSE_CATEGORY_DETAILS[category].label}
              detail={formatPercent(amount / expenseTotal)}
              value={money.formatAmount(amount)}
              ratio={amount / expenseTotal}
            />
          ))}
        </FigureCard>
      )}
    </>
  )
}
