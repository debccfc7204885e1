// Picks the sentence that represents a plate in a list of results.
import { parsePlateBody } from './guideBody'
import { findMatches } from './guideHighlights'

const SENTENCE_PATTERN = /\S.*?(?:[.?!]"?(?=\s+["A-Z\d])|$)/g
// A result row shows two lines of about 40 characters; a later match would be clipped.
const MAX_MATCH_OFFSET = 55
const LEADING_CONTEXT_LENGTH = 30
const MAX_EXCERPT_LENGTH = 110

function splitSentences(body) {
  return parsePlateBody(body)
    .flatMap((block) => block.items ?? [block.text])
    .flatMap((text) => text.match(SENTENCE_PATTERN))
}

function truncateStart(sentence, matchIndex) {
  if (matchIndex <= MAX_MATCH_OFFSET) return sentence
  return `…${sentence.slice(sentence.lastIndexOf(' ', matchIndex - LEADING_CONTEXT_LENGTH) + 1)}`
}

function truncateEnd(sentence) {
  if (sentence.length <= MAX_EXCERPT_LENGTH) return sentence
  const endIndex = sentence.lastIndexOf(' ', MAX_EXCERPT_LENGTH - 1)
  return `${sentence.slice(0, endIndex).replace(/[,;:]$/, '')}…`
}

/**
 * Returns the first sentence of plate.body that holds one of matchedTerms, in at most 110 characters.
 * The opening sentence, which is the answer, is used when the title matches or the body does not.
 */
export function getPlateExcerpt(plate, matchedTerms = []) {
  const sentences = splitSentences(plate.body)
  const isTitleMatch = findMatches(plate.title, matchedTerms).length > 0
  for (const sentence of isTitleMatch ? sentences.slice(0, 1) : sentences) {
    const [match] = findMatches(sentence, matchedTerms)
    if (match) return truncateEnd(truncateStart(sentence, match.index))
  }
  return truncateEnd(sentences[0])
}
