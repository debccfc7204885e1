// The "Erase all data" flow: confirmation, an optional backup, and the erasure.
import { useNavigation } from '@react-navigation/native'
import { useDialog } from '../../context/DialogContext'
import { useServices } from '../../context/ServicesContext'
import { useSettings } from '../../context/SettingsContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { eraseDatabase } from '../../database/eraseDatabase'
import { clearStoredKeys } from '../../database/settingsStorage'
import { useMutation } from '../../hooks/useMutation'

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
      message: 'Every event, sale, photo and setting on this phone goes. This cannot be undone.',
      options: [
        { value: 'backup', label: 'Back up first', description: 'Save a copy, then decide.' },
        {
          value: 'erase',
          label: 'Erase everything',
          description: 'Erase now, with no backup.',
          isDestructive: true,
        },
      ],
    })
    if (choice !== 'backup') return choice === 'erase'
    if (!(await exportBackup())) return false
    // The share sheet does not report whether the file was saved or the sheet was dismissed.
    return confirm({
      title: 'Is your backup saved?',
      message: 'Check that the file arrived where you sent it. Erasing cannot be undone.',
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
