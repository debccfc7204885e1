// Marks the words of a text that a guide search matched.
import { getIndexTerms, locateWords, normalizeWord } from './guideTerms'

/** Returns [{ word, index }] for each word of text that has a term in matchedTerms. */
export function findMatches(text, matchedTerms) {
  if (matchedTerms.length === 0) return []
  return locateWords(text).filter(({ word }) =>
    getIndexTerms(normalizeWord(word)).some((term) => matchedTerms.includes(term)),
  )
}

/** Returns non-empty segments [{ text, isMatch }] that concatenate to text. */
export function splitHighlights(text, matchedTerms) {
  const segments = []
  let offset = 0
  for (const { word, index } of findMatches(text, matchedTerms)) {
    segments.push({ text: text.slice(offset, index), isMatch: false })
    segments.push({ text: word, isMatch: true })
    offset = index + word.length
  }
  segments.push({ text: text.slice(offset), isMatch: false })
  return segments.filter((segment) => segment.text !== '')
}
