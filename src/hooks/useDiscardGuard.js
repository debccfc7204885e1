// Asks for confirmation before a screen with unsaved edits is removed.
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'

import { useDialog } from '../context/DialogContext'

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
}

/**
 * Returns { leaveScreen }. leaveScreen(navigate) skips the confirmation, for use after a save or a
 * delete; navigate defaults to navigation.goBack. dialogProps overrides the confirmation's wording.
 */
export function useDiscardGuard(hasUnsavedChanges, dialogProps) {
  const navigation = useNavigation()
  const { confirm } = useDialog()
  const [pendingExit, setPendingExit] = useState(null)

  usePreventRemove(hasUnsavedChanges && !pendingExit, async ({ data }) => {
    const isConfirmed = await confirm({ ...DISCARD_CONFIRMATION, ...dialogProps })
    if (isConfirmed) navigation.dispatch(data.action)
  })

  // usePreventRemove also intercepts the app's own navigation until the next render.
  const runExit = useEffectEvent(({ navigate = () => navigation.goBack() }) => navigate())
  useEffect(() => {
    if (pendingExit) runExit(pendingExit)
  }, [pendingExit])

  return { leaveScreen: (navigate) => setPendingExit((exit) => exit ?? { navigate }) }
}
