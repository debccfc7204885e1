// The words, icon and hue of an entry in the drawer's timeline.
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'
import { COUNT_KIND_LABELS, MOVEMENT_KIND_LABELS } from '../../constants/recordLabels'
import { describeDifference, describePieces } from '../../domain/cashText'
import { formatTime } from '../../domain/dates'
import { sumCounts } from '../../domain/denominationCounts'
import { formatCount, joinDetails } from '../../domain/text'
import { MOVEMENT_TILES } from './cashLabels'

function describeCount({ kind, localTime, total, difference }, money) {
  const hue = difference === 0 ? 'green' : 'amber'
  return {
    icon: kind === 'opening' ? 'inbox' : 'check-square',
    hue: 'blue',
    title: COUNT_KIND_LABELS[kind],
    subtitle: formatTime(localTime),
    amountText: money.formatMoney(total),
    badge: kind === 'opening' ? null : { label: describeDifference(difference, money), hue },
  }
}

function describeMovement(movement, money) {
  const { kind, localTime, note, expenseCategory, amount, inCounts, outCounts } = movement
  const isBreak = kind === 'break'
  const details = [
    formatTime(localTime),
    isBreak && `${describePieces(outCounts, money)} for ${describePieces(inCounts, money)}`,
    expenseCategory && `${EXPENSE_CATEGORY_DETAILS[expenseCategory].label} expense`,
    note,
  ]
  return {
    ...MOVEMENT_TILES[kind],
    title: MOVEMENT_KIND_LABELS[kind],
    subtitle: joinDetails(details),
    amountText: isBreak ? money.formatMoney(sumCounts(outCounts)) : money.formatSignedMoney(amount),
    badge: movement.isVoided ? { label: 'Voided', hue: 'red' } : null,
  }
}

function describeSales({ saleCount, firstTime, lastTime, amount }, money) {
  return {
    icon: 'tag',
    hue: 'green',
    title: formatCount(saleCount, 'cash sale'),
    subtitle: [...new Set([firstTime, lastTime])].map(formatTime).join(' – '),
    amountText: money.formatSignedMoney(amount),
    badge: null,
  }
}

const DESCRIBERS_BY_TYPE = {
  count: describeCount,
  movement: describeMovement,
  sales: describeSales,
}

/** Returns { icon, hue, title, subtitle, amountText, badge }. badge is { label, hue } or null. */
export function describeTimelineEntry(entry, money) {
  return DESCRIBERS_BY_TYPE[entry.type](entry, money)
}
