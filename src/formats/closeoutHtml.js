// Writes the closeout report as one static HTML document that loads nothing.
import { formatDate, toLocalDate } from '../domain/dates'
import { createMoneyFormat } from '../domain/moneyFormat'
import {
  renderCashMovementTable,
  renderCountTable,
  renderExpenseTable,
  renderReconciliationTable,
} from './closeoutReport/cashTables'
import { markup } from './closeoutReport/markup'
import {
  renderCustomItemTable,
  renderDayTable,
  renderPaymentTable,
  renderStockTable,
  renderWriteOffTable,
} from './closeoutReport/salesTables'
import { renderStyles } from './closeoutReport/styles'
import { renderSummary } from './closeoutReport/summary'

const SECTION_RENDERERS = [
  renderSummary,
  renderPaymentTable,
  renderDayTable,
  renderStockTable,
  renderCustomItemTable,
  renderWriteOffTable,
  renderExpenseTable,
  renderCashMovementTable,
  renderCountTable,
  renderReconciliationTable,
]

export function getCloseoutTitle(event) {
  return `${event.name} closeout ${event.startDate}`
}

/** report is the result of getCloseoutReport; pageOptions is { paperSize, pageMargin } in points. */
export function buildCloseoutHtml(report, pageOptions) {
  const { event, createdAt } = report
  const money = createMoneyFormat(event)
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${getCloseoutTitle(event)}</title>
${renderStyles(pageOptions)}
</head>
<body>
<div class="masthead"><strong>Closeout report</strong><span>Amounts in ${event.currency} · Made on ${formatDate(toLocalDate(createdAt))}</span></div>
${SECTION_RENDERERS.map((renderSection) => renderSection(report, money))}
<footer>Net is revenue less cost of goods and expenses. Voided and refunded sales are left out. Made with Alley Desk from figures that the vendor entered; the app processes no payments.</footer>
</body>
</html>
`.source
}
