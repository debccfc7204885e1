// The "Erase all data" flow: confirmation, an optional backup, and the erasure.
import { useNavigation } from '@react-navigation/native'
import { useDialog } from '../../context/DialogContext'
import { useServices } from '../../context/ServicesContext'
import { useSettings } from '../../context/SettingsContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { eraseDatabase } from '../../database/eraseDatabase'
import { clearStoredKeys } from '../../database/settingsStorage'
import { useMutation } from '../../hooks/useMutation'

// A second question keeps a double tap from erasing. After a backup it is also the only check that
// the file was saved, because the share sheet resolves in the same way when it is dismissed.
const FINAL_QUESTIONS_BY_CHOICE = {
  backup: {
    title: 'Is your backup saved?',
    message: 'Check that the file arrived where you sent it. Erasing cannot be undone.',
  },
  skipBackup: {
    title: 'Erase with no backup?',
    message: 'Your records cannot be brought back afterwards.',
  },
}

/** exportBackup is that of useBackupExport. Returns { eraseAllData, isErasing }. */
export function useEraseAllData(exportBackup) {
  const navigation = useNavigation()
  const { choose, confirm } = useDialog()
  const { fileExporter } = useServices()
  const { reloadSettings } = useSettings()
  const showSnackbar = useSnackbar()
  const { run, isPending } = useMutation(async (database) => {
    await eraseDatabase(database)
    await clearStoredKeys()
    await reloadSettings()
    await fileExporter.deleteExportedFiles()
  })

  async function confirmErase() {
    const choice = await choose({
      title: 'Erase all data?',
      message: 'This removes every event, sale, photo and setting from this phone.',
      options: [
        { value: 'backup', label: 'Back up first' },
        { value: 'skipBackup', label: 'Continue without a backup', isDestructive: true },
      ],
    })
    if (choice === null) return false
    if (choice === 'backup' && !(await exportBackup())) return false
    return confirm({
      ...FINAL_QUESTIONS_BY_CHOICE[choice],
      confirmLabel: 'Erase everything',
      isDestructive: true,
    })
  }

  async function eraseAllData() {
    if (!(await confirmErase())) return
    const { isSaved, error } = await run()
    if (error) showSnackbar({ message: 'Could not erase everything, try again', tone: 'danger' })
    if (!isSaved) return
    showSnackbar({ message: 'All data erased' })
    navigation.popTo('Events')
  }

  return { eraseAllData, isErasing: isPending }
}
