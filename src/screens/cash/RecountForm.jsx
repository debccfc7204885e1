// Counts the drawer against what it should hold.
import Button from '../../components/Button'
import DenominationGrid from '../../components/DenominationGrid'
import DifferenceBadge from '../../components/DifferenceBadge'
import Notice from '../../components/Notice'
import SectionHeader from '../../components/SectionHeader'
import { COUNT_KIND_LABELS } from '../../constants/recordLabels'
import { useEvent } from '../../context/EventContext'
import { isDenominationEntered } from '../../domain/countDraft'
import { sumCounts } from '../../domain/denominationCounts'
import { getPayableCounts } from '../../domain/payment'
import { formatInteger } from '../../domain/text'
import { describePieceDifference } from './cashLabels'
import CountFrame from './CountFrame'
import TotalCard from './TotalCard'
import { useRecount } from './useRecount'

const SECTION_TITLES = { recount: 'Recount', closing: 'Count your cash' }

/** kind is 'recount' or 'closing'. title adds a header. onClose runs after a save or Cancel. */
export default function RecountForm({ kind, title, query, onClose }) {
  const { event, money } = useEvent()
  const drawerCounts = query.data?.drawerCounts ?? {}
  const recount = useRecount({ kind, drawerCounts, onClose })
  const { draft, hasPieces, changeText } = recount
  const total = sumCounts(draft.counts)
  const expectedTotal = sumCounts(drawerCounts)

  function getNote(denomination) {
    const expectedCount = drawerCounts[denomination] ?? 0
    const expectedText = `Expected ${formatInteger(expectedCount)}`
    if (!isDenominationEntered(draft, denomination)) {
      return { text: expectedText, tone: 'secondary' }
    }
    const difference = (draft.counts[denomination] ?? 0) - expectedCount
    const { text, tone } = describePieceDifference(difference)
    return { text: difference === 0 ? text : `${expectedText} · ${text}`, tone }
  }

  return (
    <CountFrame
      title={title}
      query={query}
      mutation={recount.mutation}
      saveLabel={`Save ${COUNT_KIND_LABELS[kind].toLowerCase()}`}
      onSave={recount.saveCount}
      onCancel={recount.cancelCount}
      summary={
        <>
          <TotalCard
            label="Counted"
            amountText={money.formatMoney(total)}
            caption={`Expected ${money.formatAmount(expectedTotal)}`}
            badge={
              hasPieces && <DifferenceBadge difference={total - expectedTotal} money={money} />
            }
          />
          <Notice
            tone="warning"
            title="The drawer changed while you counted"
            message={changeText && `${changeText}.`}
            actionLabel="Update my count"
            onAction={recount.applyChanges}
          />
        </>
      }
    >
      {() => (
        <>
          <SectionHeader title={SECTION_TITLES[kind]} hint="Tap a number to type it" />
          <DenominationGrid
            counts={draft.counts}
            onChange={recount.setCounts}
            denominations={event.denominations}
            money={money}
            getNote={getNote}
          />
          {!hasPieces && expectedTotal > 0 && (
            <Button
              variant="text"
              label="Start from the expected numbers"
              onPress={() => recount.setCounts(getPayableCounts(drawerCounts, {}))}
            />
          )}
        </>
      )}
    </CountFrame>
  )
}
