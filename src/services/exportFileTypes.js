// The types of exported file and their names.
import { createFileName } from '../formats/fileName'

/** Share sheet options by file extension. iOS appends an extension when the UTI does not match. */
export const EXPORT_FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
}

/** Returns fileName, which may lack its extension, as one safe path segment of that fileType. */
export function sanitizeFileName(fileName, fileType) {
  const extension = `.${fileType}`
  const title = fileName.endsWith(extension) ? fileName.slice(0, -extension.length) : fileName
  return createFileName(title, fileType)
}
