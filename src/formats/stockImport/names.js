// Cleans the names in a stock file and fits them to the length limit.
import { unescape } from 'html-escaper'
import { MAX_NAME_LENGTH } from '../../constants/limits'
import { getNameKey } from '../../domain/stock'
import { unescapeFormula } from '../csv'

const IRREGULAR_CHARACTER = /[^ -~]| {2}/
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g
const WHITESPACE = /[\s\0-\x1f]+/g
const ENTITY = /&#(\d{1,6}|x[\da-f]{1,5});|&\w+;/gi
const TRAILING_SEPARATORS = /[\s,;:|/–—-]+$/
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/

// html-escaper knows the five named entities, but of the numeric ones only their equivalents.
function decodeEntities(text) {
  return text.replace(ENTITY, (entity, code) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : unescape(entity),
  )
}

/** Returns the name in a trimmed cell, without the escaping of the program that wrote it. */
export function cleanName(cell, { hasExactNames, hasHtmlEntities }) {
  const text = unescapeFormula(hasHtmlEntities ? decodeEntities(cell) : cell).trim()
  if (hasExactNames || !IRREGULAR_CHARACTER.test(text)) return text
  return text.replace(INVISIBLE_CHARACTERS, '').replace(WHITESPACE, ' ').trim().normalize('NFC')
}

/** Counts code points, as nameSchema does. */
export function isNameTooLong(name) {
  return name.length > MAX_NAME_LENGTH && [...name].length > MAX_NAME_LENGTH
}

function truncateName(name, suffix) {
  const maxLength = MAX_NAME_LENGTH - suffix.length
  const wordBoundary = name.lastIndexOf(' ', maxLength)
  const end = wordBoundary > maxLength / 2 ? wordBoundary : maxLength
  return (
    name.slice(0, end).replace(TRAILING_HIGH_SURROGATE, '').replace(TRAILING_SEPARATORS, '') +
    suffix
  )
}

/**
 * Returns a function that fits a name to MAX_NAME_LENGTH. Long names that differ only after the
 * cut are numbered, so that they stay separate.
 */
export function createNameShortener() {
  const shortNames = new Map()
  const useCounts = new Map()

  return function shortenName(name) {
    if (!isNameTooLong(name)) return name
    if (!shortNames.has(name)) {
      // Counted by the shortest cut, which names with different longer cuts can share.
      const stem = getNameKey(truncateName(name, '… 9999'))
      const useCount = (useCounts.get(stem) ?? 0) + 1
      useCounts.set(stem, useCount)
      shortNames.set(name, truncateName(name, useCount === 1 ? '…' : `… ${useCount}`))
    }
    return shortNames.get(name)
  }
}
