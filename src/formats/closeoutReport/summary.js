// The top of the report: the closeout ticket, the rates and the reminder.
import { describeDifference } from '../../domain/cashText'
import { formatDate } from '../../domain/dates'
import {
  describeActivityAfterFinalCount,
  describeHours,
  describeMargin,
  describeReminder,
  describeSoldShare,
  formatOptionalAmount,
  listCostRows,
  listDrawerRows,
  listTipRows,
  listWriteOffRows,
} from '../../domain/figureText'
import { formatPercent } from '../../domain/moneyFormat'
import { formatCount, formatInteger } from '../../domain/text'
import { markup } from './markup'

function renderRows(rows, money) {
  return markup`<dl>${rows.map(({ label, amount, difference, isTotal }) => {
    const text =
      difference === undefined ? money.formatAmount(amount) : describeDifference(difference, money)
    return markup`<div class="${isTotal ? 'row total' : 'row'}"><dt>${label}</dt><dd>${text}</dd></div>\n`
  })}</dl>`
}

function describeDates({ startDate, endDate }) {
  const startText = formatDate(startDate)
  return startDate === endDate ? startText : `${startText} to ${formatDate(endDate)}`
}

function renderTicket(report, money) {
  const { event } = report
  const resultRows = [
    { label: 'Cash sales', amount: report.cashRevenue },
    { label: 'Non-cash sales', amount: report.otherRevenue },
    { label: 'Revenue', amount: report.revenue, isTotal: true },
    ...listCostRows(report),
    { label: 'Net', amount: report.net, isTotal: true },
  ]
  const sideRows = [
    ...listDrawerRows(report.drawer),
    ...listTipRows(report),
    ...listWriteOffRows(report),
  ]
  return markup`<header class="ticket">
<div class="ticket-head">
<div class="event"><h1>${event.name}</h1><p>${describeDates(event)}</p>${event.venue && markup`<p>${event.venue}</p>`}</div>
<div class="net"><strong>${money.formatSignedMoney(report.net)}</strong><p>Net · ${describeMargin(report.margin)}</p></div>
</div>
<div class="ticket-body">${renderRows(resultRows, money)}${sideRows.length > 0 && renderRows(sideRows, money)}</div>
</header>`
}

function renderRates(report, money) {
  const hoursText = describeHours(report.sellingHours)
  const tiles = [
    ['Sales', formatInteger(report.saleCount), formatCount(report.itemCount, 'item')],
    ['Sell-through', formatPercent(report.sellThrough), describeSoldShare(report)],
    ['Revenue per hour', formatOptionalAmount(report.revenuePerHour, money.formatMoney), hoursText],
    ['Net per hour', formatOptionalAmount(report.netPerHour, money.formatMoney), hoursText],
  ]
  return markup`<div class="tiles">${tiles.map(
    ([label, value, detail]) =>
      markup`<div class="tile"><span>${label}</span><strong>${value}</strong><span>${detail}</span></div>`,
  )}</div>`
}

export function renderSummary(report, money) {
  const notices = [
    report.event.status !== 'closed' &&
      'This event is not closed, so its figures can still change.',
    describeActivityAfterFinalCount(report.drawer),
    describeReminder(report, money),
  ].filter(Boolean)
  return markup`${renderTicket(report, money)}
${renderRates(report, money)}
<aside>${notices.map((notice) => markup`<p>${notice}</p>`)}</aside>`
}
