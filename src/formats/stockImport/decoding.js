// Turns the bytes of a file into text: chardet names the encoding and @exodus/bytes decodes it.
import { TextDecoder, isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js'
import { analyse } from 'chardet'

const UNAMBIGUOUS_ENCODING = /^(ASCII|UTF-8|UTF-16[LB]E)$/
// chardet reports Windows 1252 to 1255 under their ISO names when no byte tells them apart.
const WINDOWS_ENCODING = /^(windows-(125[0-6]|874)|ISO-8859-[1789]|Shift_JIS|GB18030|Big5|EUC-KR)$/

// Bytes below "@" are never the second byte of a character, so the sample is cut only at them.
const FILE_START = /^[^]{0,60}[\0-?]/
const NON_ASCII_RUN = /[\x80-\xff][@-\xff]*/g
const MAX_SAMPLE_RUNS = 40
const SAMPLE_REPEAT_COUNT = 12
const MAX_SAMPLE_BYTES = 4096

const BINARY_CHARACTER = /[\0-\x08]/
const DOCUMENT_START = /^\s*(%PDF|<\?xml|<!doctype|<html|<table|\{\\rtf|[{[]\s*["{])/i
const INSPECTED_LENGTH = 1024

// chardet scores by frequency, so plain English rows outweigh a few accents, even in valid UTF-8.
// It gets the start of the file and the non-ASCII runs, repeated, which also bounds its time.
function createSample(bytes) {
  const byteText = isomorphicDecode(bytes)
  const runs = (byteText.match(NON_ASCII_RUN) ?? []).slice(0, MAX_SAMPLE_RUNS)
  const fileStart = FILE_START.exec(byteText)?.[0] ?? ''
  const sample = fileStart + ` ${runs.join(' ')}`.repeat(SAMPLE_REPEAT_COUNT)
  return isomorphicEncode(sample.slice(0, MAX_SAMPLE_BYTES))
}

/** Returns { text, isEncodingUncertain }, or null if no encoding that spreadsheets save fits. */
export function decodeText(bytes) {
  const encoding = analyse(createSample(bytes))
    .map((match) => match.name)
    .find((name) => UNAMBIGUOUS_ENCODING.test(name) || WINDOWS_ENCODING.test(name))
  if (!encoding) return null
  const text = new TextDecoder(encoding).decode(bytes)
  return { text, isEncodingUncertain: WINDOWS_ENCODING.test(encoding) && /[^\0-~]/.test(text) }
}

/** Returns false for the decoded bytes of a workbook, an image, a PDF, markup or JSON. */
export function isPlainText(text) {
  const start = text.slice(0, INSPECTED_LENGTH)
  return !BINARY_CHARACTER.test(start) && !DOCUMENT_START.test(start)
}
