import { getPlateExcerpt } from './guideExcerpt'
import { findMatches } from './guideHighlights'
import { searchPlates } from './guideSearch'

const plate = {
  title: 'The float',
  body: 'Bring 12.50 in coins. Say "thanks." Then count.\n\n- Pack the tape.',
}

test('gives the opening sentence when the body has no match', () => {
  expect(getPlateExcerpt(plate, ['banner'])).toBe('Bring 12.50 in coins.')
})

test('gives the sentence that holds a match', () => {
  expect(getPlateExcerpt(plate, ['count'])).toBe('Then count.')
})

test('gives the opening sentence when the title shows a match', () => {
  expect(getPlateExcerpt(plate, ['float', 'count'])).toBe('Bring 12.50 in coins.')
})

test('omits the list marker', () => {
  expect(getPlateExcerpt(plate, ['tape'])).toBe('Pack the tape.')
})

test('truncates a long sentence at word boundaries around the match', () => {
  const body = `${'before '.repeat(30)}float ${'after '.repeat(30)}end.`
  expect(getPlateExcerpt({ title: 'Cash', body }, ['float'])).toMatch(
    /^…(before )+float( after)+…$/,
  )
})

test.each(['table', 'price', 'organizer'])(
  'body excerpts for "%s" are short and match',
  (query) => {
    const results = searchPlates({ query }).filter(
      ({ plate: { title, body }, matchedTerms }) =>
        findMatches(title, matchedTerms).length === 0 && findMatches(body, matchedTerms).length > 0,
    )
    expect(results).not.toEqual([])
    for (const result of results) {
      const excerpt = getPlateExcerpt(result.plate, result.matchedTerms)
      expect(excerpt.length).toBeLessThanOrEqual(110)
      expect(findMatches(excerpt, result.matchedTerms)).not.toEqual([])
    }
  },
)
