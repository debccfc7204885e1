// Edits the pieces that leave the drawer and those that enter it, one direction at a time.
import { useEvent } from '../context/EventContext'
import { sumCounts } from '../domain/denominationCounts'
import { formatInteger } from '../domain/text'
import DenominationGrid from './DenominationGrid'
import SegmentedControl from './SegmentedControl'

/**
 * exchange is { outCounts, inCounts }, and direction is the key being edited. labels maps each
 * editable key to its name; with one key there is no switch.
 */
export default function CashExchangeEditor({
  exchange,
  onChange,
  direction,
  onDirectionChange,
  labels,
  drawerCounts,
}) {
  const { event, money } = useEvent()
  const options = Object.entries(labels).map(([value, label]) => ({
    value,
    label: `${label} · ${money.formatAmount(sumCounts(exchange[value]))}`,
  }))

  function getNote(denomination) {
    const drawerCount = Math.max(0, drawerCounts[denomination] ?? 0)
    const text = `${formatInteger(drawerCount)} in the drawer`
    const isOverdrawn =
      direction === 'outCounts' && (exchange.outCounts[denomination] ?? 0) > drawerCount
    return isOverdrawn ? { text: `Only ${text}`, tone: 'danger' } : { text, tone: 'secondary' }
  }

  return (
    <>
      {options.length > 1 && (
        <SegmentedControl
          label="Bills to edit"
          options={options}
          value={direction}
          onChange={onDirectionChange}
        />
      )}
      <DenominationGrid
        key={direction}
        counts={exchange[direction]}
        onChange={(counts) => onChange({ ...exchange, [direction]: counts })}
        denominations={event.denominations}
        money={money}
        getNote={getNote}
      />
    </>
  )
}
