// Text helpers for searching, comparing names and writing counts.
const PRINTABLE_ASCII = /^[ -~]*$/
// Latin, Greek and Cyrillic accents only: the voicing marks of kana distinguish words.
const ACCENTS = /[\u0300-\u036f]/g
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

function foldCharacters(text) {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase()
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .normalize('NFC')
}

/** Folds case, accents, character width, curly quotes and runs of whitespace. */
export function normalizeText(text) {
  return foldCharacters(text).replace(/\s+/g, ' ').trim()
}

/** Writes an integer with thousands separators and a true minus sign: 1,200 or −3. */
export function formatInteger(integer) {
  return String(integer)
    .replace(/\B(?=(\d{3})+$)/g, ',')
    .replace('-', '−')
}

/** Writes a count with its noun: "1 item", "1,200 items". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`
}

/** Joins the truthy details with a middle dot: "Prints · 57% sold". */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ')
}
