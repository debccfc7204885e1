// Ranks guide plates against a query.
import { getGuideIndex } from './guideIndex'
import { getPlate, GUIDE_PLATES } from './guidePlates'
import { buildSubqueries } from './guideQuery'

// A plate that matches only some query words must reach this fraction of the best score.
const MIN_PARTIAL_SCORE_RATIO = 0.15

function rankPlates(query, isInTopic) {
  const index = getGuideIndex()
  const queries = buildSubqueries(index, query)
  const findFullMatchIds = (options) =>
    new Set(index.search({ queries, combineWith: 'AND', ...options }).map(({ id }) => id))
  const fullMatchIds = findFullMatchIds()
  const titleMatchIds = findFullMatchIds({ fields: ['title'] })

  const hits = index.search({ queries }).filter(({ id }) => isInTopic(getPlate(id)))
  return hits
    .filter(
      ({ id, score }) => fullMatchIds.has(id) || score >= hits[0].score * MIN_PARTIAL_SCORE_RATIO,
    )
    .sort(
      (first, second) =>
        titleMatchIds.has(second.id) - titleMatchIds.has(first.id) || second.score - first.score,
    )
    .map(({ id, terms }) => ({ plate: getPlate(id), matchedTerms: terms }))
}

/**
 * Returns [{ plate, matchedTerms }]: plates whose title holds every query word, then the rest by
 * relevance. A blank query gives plates in id order and does not build the index. topic is the
 * name of one of GUIDE_TOPICS, or null for all.
 */
export function searchPlates({ query = '', topic = null } = {}) {
  const isInTopic = (plate) => !topic || plate.topic === topic
  if (query.trim() !== '') return rankPlates(query, isInTopic)
  return GUIDE_PLATES.filter(isInTopic).map((plate) => ({ plate, matchedTerms: [] }))
}
