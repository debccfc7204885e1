// Builds the guide's full-text index.
import MiniSearch from 'minisearch'
import { GUIDE_PLATES } from './guidePlates'
import { getIndexTerms, isStopWord, normalizeWord, splitWords } from './guideTerms'

const FIELD_BOOSTS = { title: 3, keywords: 3, topic: 1, body: 1 }
// Scores add up over a prefix's completions. A low weight keeps a common stem ("sell": selling,
// seller, sells) from outscoring a rare word.
const MATCH_WEIGHTS = { prefix: 0.1 }

let bundledIndex = null

function createTermProcessor() {
  // Most words repeat, so each distinct word is normalized and stemmed once.
  const analysisByWord = new Map()
  return (word, fieldName) => {
    if (!analysisByWord.has(word)) {
      const normalizedWord = normalizeWord(word)
      analysisByWord.set(word, {
        terms: getIndexTerms(normalizedWord),
        isIgnored: isStopWord(normalizedWord),
      })
    }
    const { terms, isIgnored } = analysisByWord.get(word)
    // Titles keep their stop words, so that a query of only "how to" has results.
    return isIgnored && fieldName !== 'title' ? null : terms
  }
}

/** Returns a MiniSearch index of plates. Its queries must consist of normalized terms. */
export function createGuideIndex(plates) {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    extractField: (plate, fieldName) =>
      fieldName === 'keywords' ? plate.keywords.join(' ') : plate[fieldName],
    tokenize: splitWords,
    processTerm: createTermProcessor(),
    searchOptions: {
      boost: FIELD_BOOSTS,
      weights: MATCH_WEIGHTS,
      processTerm: (term) => term,
    },
  })
  index.addAll(plates)
  return index
}

/** Returns the index of the bundled plates, which the first call builds. */
export function getGuideIndex() {
  bundledIndex ??= createGuideIndex(GUIDE_PLATES)
  return bundledIndex
}
