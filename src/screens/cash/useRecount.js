// The state of a count against the expected drawer, and the questions asked before it ends.
import { useState } from 'react'
import { COUNT_KIND_LABELS } from '../../constants/recordLabels'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { saveFloatCount } from '../../database/drawerRepository'
import { describeDifference } from '../../domain/cashText'
import {
  applyChangesSinceEntry,
  EMPTY_COUNT_DRAFT,
  enterCounts,
  getChangesSinceEntry,
  listSkippedDenominations,
} from '../../domain/countDraft'
import { countPieces, listPieces, sumCounts } from '../../domain/denominationCounts'
import { DISCARD_CONFIRMATION, useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useMutation } from '../../hooks/useMutation'
import { useRecordId } from '../../hooks/useRecordId'

const DISCARD_DIALOG = {
  ...DISCARD_CONFIRMATION,
  title: 'Discard this count?',
  message: 'The cash count you started has not been saved.',
  cancelLabel: 'Keep counting',
}

/** "1 × 20 came in, 2 × 5 went out" */
function describeChanges(changes, money) {
  return listPieces(changes)
    .map(({ denomination, count }) => {
      const pieceText = `${Math.abs(count)} × ${money.formatDenomination(denomination)}`
      return `${pieceText} ${count > 0 ? 'came in' : 'went out'}`
    })
    .join(', ')
}

/** changeText is empty unless a sale or a movement changed a denomination that was already entered. */
export function useRecount({ kind, drawerCounts, onClose }) {
  const { event, money } = useEvent()
  const { confirm, choose } = useDialog()
  const showSnackbar = useSnackbar()
  const id = useRecordId()
  const mutation = useMutation(saveFloatCount)
  const [draft, setDraft] = useState(EMPTY_COUNT_DRAFT)
  const hasPieces = countPieces(draft.counts) > 0
  const { leaveScreen } = useDiscardGuard(hasPieces, DISCARD_DIALOG)
  const changeText = describeChanges(getChangesSinceEntry(draft, drawerCounts), money)

  function describeResult({ counts }) {
    return describeDifference(sumCounts(counts) - sumCounts(drawerCounts), money).toLowerCase()
  }

  /** Resolves to the draft to save, or to null when cancelled. */
  async function chooseDraft() {
    if (!changeText) return draft
    const updatedDraft = applyChangesSinceEntry(draft, drawerCounts)
    const choice = await choose({
      title: 'The drawer changed while you counted',
      message: `${changeText}.`,
      options: [
        {
          value: 'update',
          label: 'Update my count and save',
          description: `I counted before that. The result is ${describeResult(updatedDraft)}.`,
        },
        {
          value: 'keep',
          label: 'Save as counted',
          description: `My numbers include it. The result is ${describeResult(draft)}.`,
        },
      ],
    })
    return { update: updatedDraft, keep: draft }[choice] ?? null
  }

  async function confirmSkippedDenominations() {
    const denominations = listSkippedDenominations(draft, drawerCounts)
    if (denominations.length === 0) return true
    return confirm({
      title: 'Finished counting?',
      message: `The drawer should hold some of these, and you counted none: ${denominations.map(money.formatDenomination).join(', ')}.`,
      confirmLabel: 'Save with none',
      cancelLabel: 'Keep counting',
    })
  }

  async function saveCount() {
    const finalDraft = (await confirmSkippedDenominations()) && (await chooseDraft())
    if (!finalDraft) return
    const { isSaved } = await mutation.run(event.id, { id, kind, counts: finalDraft.counts })
    if (!isSaved) return
    showSnackbar({ message: `${COUNT_KIND_LABELS[kind]} saved: ${describeResult(finalDraft)}` })
    leaveScreen(onClose)
  }

  async function cancelCount() {
    if (!hasPieces || (await confirm(DISCARD_DIALOG))) leaveScreen(onClose)
  }

  return {
    draft,
    hasPieces,
    changeText,
    mutation,
    setCounts: (counts) => setDraft(enterCounts(draft, counts, drawerCounts)),
    applyChanges: () => setDraft(applyChangesSinceEntry(draft, drawerCounts)),
    saveCount,
    cancelCount,
  }
}
