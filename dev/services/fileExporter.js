// Stand-in for the share sheet: a browser download.
import { EXPORT_FILE_TYPES, sanitizeFileName } from '../../src/services/exportFileTypes'

const objectUrls = []

async function shareTextFile({ fileName, text, fileType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: EXPORT_FILE_TYPES[fileType].mimeType }))
  link.download = sanitizeFileName(fileName, fileType)
  link.click()
  objectUrls.push(link.href)
}

async function deleteExportedFiles() {
  for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl)
}

export const fileExporter = { shareTextFile, deleteExportedFiles }
