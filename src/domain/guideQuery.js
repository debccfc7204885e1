// Translates a typed query into MiniSearch subqueries, one per significant word.
import { isStopWord, normalizeWord, splitWords, stemWord } from './guideTerms'

// These bound the work done for pasted text; MiniSearch's fuzzy matrix is quadratic in word length.
const MAX_QUERY_WORD_COUNT = 16
const MAX_WORD_LENGTH = 30

const MIN_PREFIX_LENGTH = 3
const MIN_TYPO_LENGTH = 4
const MIN_TWO_EDIT_LENGTH = 8

function getSignificantWords(query) {
  const words = splitWords(query).map((word) => normalizeWord(word).slice(0, MAX_WORD_LENGTH))
  const contentWords = words.filter((word) => !isStopWord(word))
  return [...new Set(contentWords.length > 0 ? contentWords : words)].slice(0, MAX_QUERY_WORD_COUNT)
}

function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  )
}

function buildSubquery(index, word, isLastWord) {
  const hasResults = (subquery) => index.search(subquery).length > 0
  const literalSubquery = {
    queries: [stemWord(word)],
    prefix: isLastWord || word.length >= MIN_PREFIX_LENGTH,
  }
  // Only an unknown word is treated as a typo, so that "change" never matches "charge".
  if (word.length < MIN_TYPO_LENGTH || /\d/.test(word) || hasResults(literalSubquery)) {
    return literalSubquery
  }

  // Levenshtein distance counts two swapped letters as two edits, so swaps are tried separately.
  const transposedSubquery = listTranspositions(word)
    .map((candidate) => ({ queries: [stemWord(candidate)] }))
    .find(hasResults)
  return (
    transposedSubquery ?? { queries: [word], fuzzy: word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1 }
  )
}

// MiniSearch measures rarity per field, so "sell", which few titles but most bodies hold, would
// outweigh a rare word. The boost is the inverse document frequency over whole plates.
function boostByRarity(index, subquery) {
  const matchCount = Math.max(index.search(subquery).length, 1)
  return { ...subquery, boostTerm: () => Math.log(1 + index.documentCount / matchCount) }
}

/** Returns one subquery of index per word of query. Stop words count only when they are alone. */
export function buildSubqueries(index, query) {
  const words = getSignificantWords(query)
  return words
    .map((word, wordIndex) => buildSubquery(index, word, wordIndex === words.length - 1))
    .map((subquery) => boostByRarity(index, subquery))
}
