// The report's style sheet. It uses system fonts, because the app's fonts do not reach the printer.
import { LIGHT_COLORS as COLORS } from '../../constants/theme'
import { markup } from './markup'

// A renderer that does not know margin boxes prints no page numbers and is otherwise unaffected.
function renderPageRule({ paperSize, pageMargin }) {
  if (pageMargin === 0) return null
  return markup`@page {
  size: ${paperSize};
  margin: ${pageMargin}pt;
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 7.5pt Arial, sans-serif;
    color: ${COLORS.textSecondary};
  }
}`
}

/** With a pageMargin of 0 the printer sets the page, so there is no @page rule. */
export function renderStyles(pageOptions) {
  return markup`<style>
${renderPageRule(pageOptions)}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body {
  font: 9pt/1.35 "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${COLORS.text};
  background: ${COLORS.page};
  overflow-wrap: anywhere;
}
.masthead { display: flex; justify-content: space-between; margin-bottom: 8pt; color: ${COLORS.textSecondary}; }
.masthead strong { color: ${COLORS.positive}; letter-spacing: 0.6pt; text-transform: uppercase; }
.block, .ticket, .tiles, aside, footer, tr { break-inside: avoid; page-break-inside: avoid; }

.ticket { overflow: hidden; border-radius: 14pt; background: ${COLORS.ticketBody}; }
.ticket-head {
  display: flex; align-items: center; gap: 20pt; padding: 16pt 20pt;
  border-bottom: 2pt dashed ${COLORS.ticketBody};
  color: ${COLORS.page}; background: ${COLORS.ticketHeads.normal};
}
.event { flex: 1; }
h1 { margin-bottom: 3pt; font-size: 17pt; line-height: 1.2; }
.net { text-align: right; white-space: nowrap; }
.net strong { font-size: 26pt; line-height: 1.15; }
.ticket-body { position: relative; display: flex; gap: 32pt; padding: 12pt 20pt; font-size: 10pt; }
.ticket-body::before, .ticket-body::after {
  content: ""; position: absolute; top: -8pt; width: 14pt; height: 14pt;
  border-radius: 50%; background: ${COLORS.page};
}
.ticket-body::before { left: -7pt; }
.ticket-body::after { right: -7pt; }
dl { flex: 1; }
.row { display: flex; justify-content: space-between; gap: 12pt; padding: 2.5pt 0; }
.row.total { border-top: 0.75pt solid ${COLORS.controlBorder}; font-weight: 700; }
dd { white-space: nowrap; }

.tiles { display: flex; gap: 8pt; margin-top: 10pt; }
.tile { flex: 1; padding: 7pt 10pt; border-radius: 8pt; background: ${COLORS.card}; }
.tile span { display: block; font-size: 8pt; color: ${COLORS.textSecondary}; }
.tile strong { font-size: 13pt; white-space: nowrap; }
aside { margin-top: 10pt; padding: 7pt 10pt; border: 0.75pt solid ${COLORS.border}; border-radius: 8pt; }

h2 { padding: 14pt 0 4pt; font-size: 11.5pt; color: ${COLORS.ticketHeads.normal}; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: 2pt 0.45em; text-align: left; vertical-align: top; }
th { vertical-align: bottom; overflow-wrap: normal; font-size: 0.9em; font-weight: 600; color: ${COLORS.textSecondary}; background: ${COLORS.card}; }
td { border-bottom: 0.5pt solid ${COLORS.border}; }
.number { text-align: right; }
td.number, td.label { white-space: nowrap; }
tfoot td { border-top: 1pt solid ${COLORS.text}; border-bottom: 0; font-weight: 700; }
.note, footer { padding: 3pt 4pt 0; font-size: 8pt; color: ${COLORS.textSecondary}; }
footer { padding-top: 16pt; }
</style>`
}
