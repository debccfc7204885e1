// Shares a backup of one event, or of everything.
import { useSettings } from '../context/SettingsContext'
import { createBackupFile } from '../database/backupRepository'
import { useFileExport } from './useFileExport'

const BACKUP_EXPORT = { createFile: createBackupFile, fileType: 'json', noun: 'backup' }

/**
 * Returns { exportBackup, isPending }. exportBackup(eventId) resolves as exportFile of useFileExport
 * does. Without eventId the file holds every event and the settings.
 */
export function useBackupExport() {
  const { settings } = useSettings()
  const { exportFile, isPending } = useFileExport(BACKUP_EXPORT)
  const exportBackup = (eventId) => exportFile(eventId ? { eventId } : { settings })
  return { exportBackup, isPending }
}
