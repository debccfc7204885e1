// Opens the system file picker, which needs no permission.
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { runBestEffort } from './runBestEffort'

// iOS returns a copy, which would otherwise outlive Erase all data. Android returns the original.
async function readPickedFile(file) {
  const bytes = await file.bytes()
  if (Platform.OS === 'ios') await runBestEffort('Deleting the picked copy', () => file.delete())
  return bytes
}

/**
 * Returns { name, size, readBytes }, or null when the user cancels. Call readBytes once. On
 * Android, name comes from a content URI and may be an opaque id, so identify the format from
 * the bytes.
 */
async function pickFile() {
  // File providers disagree on the MIME type of CSV, so every type is offered.
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] })
  if (canceled) return null
  return { name: file.name, size: file.size, readBytes: () => readPickedFile(file) }
}

export const filePicker = { pickFile }
