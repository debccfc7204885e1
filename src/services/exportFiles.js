// Locates exported files in the cache and opens the share sheet for them.
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { EXPORT_FILE_TYPES, sanitizeFileName } from './exportFileTypes'

export const EXPORT_DIRECTORY_NAME = 'Exports'

/** Creates the export directory if it is missing and returns the File for fileName in it. */
export function prepareExportFile(fileName, fileType) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
  directory.create({ idempotent: true, intermediates: true })
  return new File(directory, sanitizeFileName(fileName, fileType))
}

/** Resolves when the share sheet closes, whether the user shared the file or cancelled. */
export function shareExportFile(file, fileType) {
  return shareAsync(file.uri, EXPORT_FILE_TYPES[fileType])
}
