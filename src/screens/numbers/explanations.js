// The formula of each figure in the vendor's words. A calculation is { text, terms, result },
// where result and each term are a [label, value] pair.
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { describeDifference } from '../../domain/cashText'
import { countEventDays } from '../../domain/dates'
import { describeHours, formatOptionalAmount, listRevenueRows } from '../../domain/figureText'
import { calculateProfit } from '../../domain/metrics'
import { formatPercent } from '../../domain/moneyFormat'
import { listBestSellers } from '../../domain/salesFigures'
import { formatCount, formatInteger } from '../../domain/text'

function formatTerms(rows, money) {
  return rows.map(({ label, amount }) => [label, money.formatAmount(amount)])
}

function explainNet({ revenue, costOfGoods, expenseTotal, net }, money) {
  return {
    text: 'Net is what you keep: your sales, less what the sold items cost you, less your expenses.',
    terms: [
      ['Revenue', money.formatAmount(revenue)],
      ['− Cost of goods', money.formatAmount(costOfGoods)],
      ['− Expenses', money.formatAmount(expenseTotal)],
    ],
    result: ['Net', money.formatSignedMoney(net)],
  }
}

function explainMargin({ net, revenue, margin }, money) {
  return {
    text: `Margin is the share of your revenue that you keep.${margin === null ? ' It needs some revenue first.' : ''}`,
    terms: [
      ['Net', money.formatAmount(net)],
      ['÷ Revenue', money.formatAmount(revenue)],
    ],
    result: ['Margin', formatPercent(margin)],
  }
}

function explainBreakEven(figures, money) {
  if (figures.breakEvenRatio === null) return null
  // Rounding to the nearest percent would show 100% while costs are not yet covered.
  const ratio = figures.net < 0 ? Math.min(figures.breakEvenRatio, 0.99) : figures.breakEvenRatio
  return {
    text: 'You break even when the profit on your sales has paid for your expenses.',
    terms: [
      ['Revenue less cost of goods', money.formatAmount(calculateProfit(figures))],
      ['Expenses to cover', money.formatAmount(figures.expenseTotal)],
    ],
    result: ['Covered', formatPercent(ratio)],
  }
}

function explainRevenue(figures, money) {
  return {
    text: `Revenue is what buyers paid in ${formatCount(figures.saleCount, 'sale')}, after any deals. Voided sales are left out.`,
    terms: formatTerms(listRevenueRows(figures), money),
    result: ['Revenue', money.formatMoney(figures.revenue)],
  }
}

function explainTips({ tipTotal }, money) {
  if (tipTotal === 0) return null
  return {
    text: 'Change that buyers told you to keep is in the drawer, but not in revenue or net.',
    terms: [],
    result: ['Tips', money.formatMoney(tipTotal)],
  }
}

function explainCostOfGoods({ itemCount, costOfGoods }, money) {
  return {
    text: 'Cost of goods adds up the unit cost of every item sold, as it was at the time of the sale. Unsold stock is not counted.',
    terms: [],
    result: [`Cost of ${formatCount(itemCount, 'item')} sold`, money.formatMoney(costOfGoods)],
  }
}

function explainExpenses({ expenseCategories, expenseTotal }, money) {
  const rows = expenseCategories.map(({ category, amount }) => ({
    label: EXPENSE_CATEGORY_DETAILS[category].label,
    amount,
  }))
  return {
    text: 'Expenses are everything you logged on the Expenses tab.',
    terms: formatTerms(rows, money),
    result: ['Expenses', money.formatMoney(expenseTotal)],
  }
}

function explainSellThrough({ soldQty, availableQty, sellThrough }) {
  return {
    text: 'Sell-through is the share of your stock that sold. Each product and variant is worked out the same way.',
    terms: [
      ['Sold', formatInteger(soldQty)],
      ['÷ Opening stock and restocks', formatInteger(availableQty)],
    ],
    result: ['Sell-through', formatPercent(sellThrough)],
  }
}

function explainSellingHours({ event, sellingHours }) {
  return {
    text: 'Selling hours cover the whole event, days still to come included. Change them in the event details.',
    terms: [
      ['Days', formatInteger(countEventDays(event))],
      ['× Hours a day', String(event.sellingHoursPerDay)],
    ],
    result: ['Selling hours', describeHours(sellingHours)],
  }
}

function explainPerHour({ text, label, amount, perHour, sellingHours }, money) {
  return {
    text,
    terms: [
      [label, money.formatAmount(amount)],
      ['÷ Selling hours', describeHours(sellingHours)],
    ],
    result: [`${label} per hour`, formatOptionalAmount(perHour, money.formatMoney)],
  }
}

function explainRevenuePerHour({ revenue, revenuePerHour, sellingHours }, money) {
  const text = 'Revenue per hour is what the table takes in an average hour.'
  const figure = { label: 'Revenue', amount: revenue, perHour: revenuePerHour }
  return explainPerHour({ text, sellingHours, ...figure }, money)
}

function explainNetPerHour({ net, netPerHour, sellingHours }, money) {
  const text = 'Net per hour is what an hour behind the table pays you.'
  const figure = { label: 'Net', amount: net, perHour: netPerHour }
  return explainPerHour({ text, sellingHours, ...figure }, money)
}

function explainExpectedDrawer({ drawer: { lastCount, expectedTotal } }, money) {
  return {
    text: 'The drawer should hold your last count, plus the cash that came in since, less the cash that went out.',
    terms: [
      ['Last count', money.formatAmount(lastCount.total)],
      ['+ Cash in less cash out since', money.formatAmount(expectedTotal - lastCount.total)],
    ],
    result: ['Drawer expected now', money.formatMoney(expectedTotal)],
  }
}

function explainDifference({ drawer: { lastCount } }, money) {
  if (lastCount.kind === 'opening') return null
  return {
    text: 'The difference compares a count with what was expected at that moment. It does not change your net.',
    terms: [
      ['Counted', money.formatAmount(lastCount.total)],
      ['− Expected', money.formatAmount(lastCount.expectedTotal)],
    ],
    result: ['Difference', describeDifference(lastCount.difference, money)],
  }
}

function explainWriteOffs({ net, writtenOffQty, writeOffCost, netAfterWriteOffs }, money) {
  return {
    text: 'Damaged and lost items do not count as sold, so net leaves them out. This is your net with their cost taken off.',
    terms: [
      ['Net', money.formatAmount(net)],
      [`− Cost of ${formatCount(writtenOffQty, 'item')}`, money.formatAmount(writeOffCost)],
    ],
    result: ['Net after write-offs', money.formatSignedMoney(netAfterWriteOffs)],
  }
}

function explainItemProfit({ items }, money) {
  const [item] = listBestSellers(items, 'profit')
  return {
    text: `An item’s profit is what buyers paid for it, less what it cost you. Expenses are left out. For ${item.name}:`,
    terms: [
      [`Revenue from ${formatInteger(item.soldQty)} sold`, money.formatAmount(item.revenue)],
      ['− Cost of goods', money.formatAmount(item.costOfGoods)],
    ],
    result: ['Profit', money.formatMoney(item.profit)],
  }
}

const TOPICS = {
  net: { title: 'Net and margin', explainers: [explainNet, explainMargin, explainBreakEven] },
  revenue: { title: 'Revenue', explainers: [explainRevenue, explainTips] },
  costs: { title: 'Costs', explainers: [explainCostOfGoods, explainExpenses] },
  dayCosts: { title: 'Cost of goods', explainers: [explainCostOfGoods] },
  sellThrough: { title: 'Sell-through', explainers: [explainSellThrough] },
  perHour: {
    title: 'Per hour',
    explainers: [explainRevenuePerHour, explainNetPerHour, explainSellingHours],
  },
  dayPerHour: { title: 'Per hour', explainers: [explainRevenuePerHour] },
  drawer: { title: 'Drawer', explainers: [explainExpectedDrawer, explainDifference] },
  writeOffs: { title: 'Write-offs', explainers: [explainWriteOffs] },
  bestSellers: { title: 'Best sellers', explainers: [explainItemProfit] },
}

/** Returns { title, calculations } for a key of TOPICS. */
export function explainTopic(topic, figures, money) {
  const { title, explainers } = TOPICS[topic]
  const calculations = explainers.map((explain) => explain(figures, money)).filter(Boolean)
  return { title, calculations }
}
