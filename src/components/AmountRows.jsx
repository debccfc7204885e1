// Labelled amounts, one to a row. A row with a difference shows it as a badge.
import DifferenceBadge from './DifferenceBadge'
import ValueRow from './ValueRow'

/** rows is [{ label, amount }] or [{ label, difference }]. */
export default function AmountRows({ rows, money }) {
  // A payment method can have any name, so labels are not unique.
  return rows.map(({ label, amount, difference }, index) =>
    difference === undefined ? (
      <ValueRow key={index} label={label} value={money.formatAmount(amount)} />
    ) : (
      <ValueRow key={index} label={label}>
        <DifferenceBadge difference={difference} money={money} />
      </ValueRow>
    ),
  )
}
