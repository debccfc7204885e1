// The text that an event's card and ticket share.
import { formatDateRange } from '../../domain/dates'
import { createMoneyFormat } from '../../domain/moneyFormat'
import { joinDetails } from '../../domain/text'

const TONES_BY_SIGN = { 1: 'positive', 0: 'secondary', '-1': 'danger' }

/** event is an item of listEvents. Returns { subtitle, netText, netTone }. */
export function summarizeEvent(event) {
  return {
    subtitle: joinDetails([formatDateRange(event), event.venue]),
    netText: createMoneyFormat(event).formatSignedMoney(event.net),
    netTone: TONES_BY_SIGN[Math.sign(event.net)],
  }
}
