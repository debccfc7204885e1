// Turns guide text and queries into search terms.
import { normalizeText } from './text'

// An amount such as 1,200.00, or a word with its apostrophes.
const WORD_PATTERN = /\d+(?:[.,]\d+)+|[\p{L}\p{N}\p{M}]+(?:['’]\p{L}+)*/gu
const MIN_STEM_LENGTH = 3

const STOP_WORDS = new Set(
  `a about am an and any anything are arent as at be been but by can cant could did didnt do does
  doesnt dont for from get got had has have havent how i if im in into is isnt it its ive just me
  my need not now of ok okay on or our should so some someone that the their them then there they
  this to too us was we were what when where which who why will with wont would you your`.split(
    /\s+/,
  ),
)

/** Returns the words of text, unmodified. */
export function splitWords(text) {
  return text.match(WORD_PATTERN) ?? []
}

/** Returns [{ word, index }], where index is the word's offset in text. */
export function locateWords(text) {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    word: match[0],
    index: match.index,
  }))
}

/** Folds case and accents and removes apostrophes, so that "Won’t" equals "wont". */
export function normalizeWord(word) {
  return normalizeText(word).replace(/'/g, '')
}

export function isStopWord(normalizedWord) {
  return STOP_WORDS.has(normalizedWord)
}

/** Removes English inflections: "price", "prices", "priced" and "pricing" all give "pric". */
export function stemWord(normalizedWord) {
  const stem = normalizedWord
    .replace(/(..)ie[sd]$/, '$1y')
    .replace(/(x|ch|sh|ss)es$|([^su])s$/, '$1$2')
    .replace(/([bgmnpt])\1(?:ing|ed)$/, '$1')
    .replace(/([aeiouy].*)(?:ing|ed)$/, '$1')
    .replace(/(.{4})e$/, '$1')
  return stem.length < MIN_STEM_LENGTH ? normalizedWord : stem
}

/** Returns the stem of normalizedWord, and the word itself so that its every prefix matches. */
export function getIndexTerms(normalizedWord) {
  const stem = stemWord(normalizedWord)
  return stem === normalizedWord ? [stem] : [stem, normalizedWord]
}
