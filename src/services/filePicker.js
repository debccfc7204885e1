// Opens the system file picker, which needs no permission.
import { File } from 'expo-file-system'

/**
 * Returns { name, size, readBytes }, or null when the user cancels. On Android, name comes from a
 * content URI and may be an opaque id, so identify the format from the bytes.
 */
async function pickFile() {
  // File providers disagree on the MIME type of CSV, so every type is offered.
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] })
  if (canceled) return null
  return { name: file.name, size: file.size, readBytes: () => file.bytes() }
}

export const filePicker = { pickFile }
