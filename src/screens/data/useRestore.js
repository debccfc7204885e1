// The steps of a restore: choosing a file, checking it, and writing it.
import { useState } from 'react'
import { useDialog } from '../../context/DialogContext'
import { useSettings } from '../../context/SettingsContext'
import { restoreBackup } from '../../database/backupRestore'
import { getBackupSizeRefusal, parseBackup } from '../../formats/backup'
import { yieldToEventLoop } from '../../formats/chunks'
import { useMutation } from '../../hooks/useMutation'
import { buildReplaceDialog } from './restorePlan'
import { useFileChooser } from './useFileChooser'

/** step.name is 'start', 'reading', 'refused' (with refusal), 'preview' (backup) or 'done'. */
export function useRestore() {
  const { choose } = useDialog()
  const { settings, updateSettings } = useSettings()
  const [step, setStep] = useState({ name: 'start' })
  const [progressRatio, setProgressRatio] = useState(0)

  // Settings are outside the transaction, so they are written first and put back if it fails.
  async function writeBackup(database, eventIds, scope) {
    const { backup } = step
    const restoredSettings = scope === 'all' ? backup.settings : null
    const events = backup.events.filter(({ event }) => eventIds.includes(event.id))
    setProgressRatio(0)
    if (restoredSettings) await updateSettings(restoredSettings)
    await restoreBackup(database, { ...backup, events }, setProgressRatio).catch(async (error) => {
      if (restoredSettings) await updateSettings(settings)
      throw error
    })
  }
  const mutation = useMutation(writeBackup)

  const chooseFile = useFileChooser({
    getSizeRefusal: getBackupSizeRefusal,
    onRefusal: (refusal) => setStep({ name: 'refused', refusal }),
    onReadStart: () => {
      mutation.clearError()
      setProgressRatio(0)
      setStep({ name: 'reading' })
    },
    onBytes: async (bytes) => {
      await yieldToEventLoop()
      const { backup, refusal } = await parseBackup(bytes, setProgressRatio)
      setStep(backup ? { name: 'preview', backup } : { name: 'refused', refusal })
    },
  })

  /** entries is the result of listRestoreEntries. Asks before it replaces an event. */
  async function restore(entries) {
    const dialog = buildReplaceDialog(entries)
    const scope = dialog ? await choose(dialog) : 'all'
    if (scope === null) return
    const selectedEntries = entries.filter((entry) => scope === 'all' || !entry.storedEvent)
    const eventIds = selectedEntries.map((entry) => entry.id)
    const { isSaved } = await mutation.run(eventIds, scope)
    if (isSaved) setStep({ name: 'done', eventCount: eventIds.length })
  }

  const { isPending: isRestoring, errorMessage } = mutation
  return { step, progressRatio, isRestoring, errorMessage, chooseFile, restore }
}
