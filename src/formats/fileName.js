// Makes a file name that phones, desktops and file URIs all accept.
const FALLBACK_NAME = 'Alley Desk'
// At up to 4 UTF-8 bytes each, this leaves room for an extension within the limit of 255 bytes.
const MAX_CODE_POINTS = 60
const TAIL_CODE_POINTS = 20
// Characters reserved by file systems or URIs, controls, invisible marks and lone surrogates.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%^`[\]{}\p{Cc}\p{Cf}\p{Cs}]/gu
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i

// The end of a title says what the file holds ("closeout", "sales"), so the middle is cut.
function shortenName(name) {
  const codePoints = [...name]
  if (codePoints.length <= MAX_CODE_POINTS) return name
  const head = codePoints.slice(0, MAX_CODE_POINTS - TAIL_CODE_POINTS - 1)
  return [...head, '…', ...codePoints.slice(-TAIL_CODE_POINTS)].join('')
}

/** Returns a safe file name for any title. The extension has no dot: 'pdf'. */
export function createFileName(title, extension) {
  const safeTitle = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
  const name = WINDOWS_DEVICE_NAME.test(safeTitle) ? `_${safeTitle}` : safeTitle
  return `${shortenName(name) || FALLBACK_NAME}.${extension}`
}
