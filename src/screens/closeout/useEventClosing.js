// Closes and reopens the current event, with the questions that go with each.
import { useState } from 'react'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { useServices } from '../../context/ServicesContext'
import { closeEvent, reopenEvent } from '../../database/eventRepository'
import { describeActivityAfterFinalCount } from '../../domain/figureText'
import { useAction } from '../../hooks/useMutation'

function getCloseWarning(drawer) {
  if (drawer === null) return null
  if (drawer.finalCount === null) {
    return {
      title: 'Close without a final count?',
      message: 'The report will not show whether the cash box matches your sales.',
    }
  }
  const message = describeActivityAfterFinalCount(drawer)
  return message && { title: 'Close without counting again?', message }
}

/** Returns { close(drawer), reopen(), isJustClosed }. drawer is that of buildEventFigures. */
export function useEventClosing() {
  const { event } = useEvent()
  const { confirm } = useDialog()
  const { haptics } = useServices()
  const runClose = useAction(closeEvent)
  const runReopen = useAction(reopenEvent)
  const [isJustClosed, setIsJustClosed] = useState(false)

  async function close(drawer) {
    const warning = getCloseWarning(drawer)
    if (warning && !(await confirm({ ...warning, confirmLabel: 'Close anyway' }))) return
    const { isSaved } = await runClose(event.id)
    if (!isSaved) return
    haptics.playSuccess()
    setIsJustClosed(true)
  }

  async function reopen() {
    const isConfirmed = await confirm({
      title: 'Reopen this event?',
      message: 'You can sell and edit again. A PDF that you already shared will not change.',
      confirmLabel: 'Reopen event',
    })
    if (!isConfirmed) return
    setIsJustClosed(false)
    await runReopen(event.id)
  }

  return { close, reopen, isJustClosed }
}
