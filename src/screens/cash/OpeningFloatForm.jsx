// Counts in the opening float, which opens the event for sales.
import { useState } from 'react'
import DenominationGrid from '../../components/DenominationGrid'
import GuideLink from '../../components/GuideLink'
import SectionHeader from '../../components/SectionHeader'
import { LINKED_PLATE_IDS } from '../../constants/guide'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { saveFloatCount } from '../../database/drawerRepository'
import { countPieces, sumCounts } from '../../domain/denominationCounts'
import { formatCount } from '../../domain/text'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useMutation } from '../../hooks/useMutation'
import { useRecordId } from '../../hooks/useRecordId'
import CountFrame from './CountFrame'
import FloatAdviceCard from './FloatAdviceCard'
import TotalCard from './TotalCard'

const DISCARD_DIALOG = {
  title: 'Discard your float?',
  message: 'The float you started on the Cash tab has not been counted in.',
}
const EMPTY_FLOAT_DIALOG = {
  title: 'Start with an empty drawer?',
  message:
    'You will have no change to give until buyers pay in cash, or you add some with Cash in.',
  confirmLabel: 'Start with no cash',
}

export default function OpeningFloatForm({ query }) {
  const { event, money } = useEvent()
  const { confirm } = useDialog()
  const id = useRecordId()
  const mutation = useMutation(saveFloatCount)
  const [enteredCounts, setEnteredCounts] = useState({})
  // The event's denominations can be edited while this form stays mounted.
  const counts = Object.fromEntries(
    Object.entries(enteredCounts).filter(([key]) => event.denominations.includes(Number(key))),
  )
  const pieceCount = countPieces(counts)
  useDiscardGuard(pieceCount > 0, DISCARD_DIALOG)

  async function saveFloat() {
    if (pieceCount === 0 && !(await confirm(EMPTY_FLOAT_DIALOG))) return
    await mutation.run(event.id, { id, kind: 'opening', counts })
  }

  return (
    <CountFrame
      query={query}
      mutation={mutation}
      saveLabel="Count in"
      onSave={saveFloat}
      summary={
        <TotalCard
          label="Opening float"
          amountText={money.formatMoney(sumCounts(counts))}
          caption={pieceCount === 0 ? 'The cash you start with' : formatCount(pieceCount, 'piece')}
        />
      }
    >
      {({ prices }) => (
        <>
          <SectionHeader title="Count your cash" hint="Tap a number to type it" />
          <DenominationGrid
            counts={counts}
            onChange={setEnteredCounts}
            denominations={event.denominations}
            money={money}
          />
          <FloatAdviceCard prices={prices} onApply={pieceCount === 0 ? setEnteredCounts : null} />
          <GuideLink plateId={LINKED_PLATE_IDS.floatCount} label="How much change to bring" />
        </>
      )}
    </CountFrame>
  )
}
