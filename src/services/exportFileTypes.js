// The types of exported file, and file names that every file system accepts.

/** Share sheet options by file extension. iOS appends an extension when the UTI does not match. */
export const EXPORT_FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
}

// File systems allow 255 bytes per name; the remainder is for the extension and "(1)" suffixes.
const MAX_BASE_NAME_BYTES = 200
const FALLBACK_BASE_NAME = 'Alley Desk export'
// Path separators, characters that Windows or a file URI reserves, controls and lone surrogates.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%[\]^\p{Cc}\p{Cs}]/gu

function truncateToByteLength(text, maxByteLength) {
  const encoder = new TextEncoder()
  const characters = [...text].slice(0, maxByteLength)
  while (encoder.encode(characters.join('')).length > maxByteLength) characters.pop()
  return characters.join('')
}

/** Returns fileName as one safe path segment that ends in `.${fileType}` exactly once. */
export function sanitizeFileName(fileName, fileType) {
  const extension = `.${fileType}`
  const baseName = (fileName.endsWith(extension) ? fileName.slice(0, -extension.length) : fileName)
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
  const truncatedName = truncateToByteLength(baseName, MAX_BASE_NAME_BYTES).trimEnd()
  return `${truncatedName || FALLBACK_BASE_NAME}${extension}`
}
