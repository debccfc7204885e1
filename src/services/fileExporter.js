// Shares text files, and deletes the files that exports and pickers leave in the cache.
import { Directory, Paths } from 'expo-file-system'
import { EXPORT_DIRECTORY_NAME, prepareExportFile, shareExportFile } from './exportFiles'

// expo-print, expo-image-picker and expo-image-manipulator never delete their own output.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'ImagePicker', 'ImageManipulator']

/** Writes text as UTF-8 and opens the share sheet. fileType is 'csv' or 'json'. */
async function shareTextFile({ fileName, text, fileType }) {
  const file = prepareExportFile(fileName, fileType)
  file.create({ overwrite: true })
  // Android copies a string twice on the Java heap, which a large backup can exhaust.
  file.write(new TextEncoder().encode(text))
  await shareExportFile(file, fileType)
}

/** Not for use directly after sharing: on Android the receiving app may still be reading. */
async function deleteExportedFiles() {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName)
    if (directory.exists) directory.delete()
  }
}

export const fileExporter = { shareTextFile, deleteExportedFiles }
