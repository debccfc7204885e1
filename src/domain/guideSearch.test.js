import * as fc from 'fast-check'
import heldOutQueries from '../../test/fixtures/guideHeldOutQueries.json'
import vendorQueries from '../../test/fixtures/guideQueries.json'
import { GUIDE_PLATES } from './guidePlates'
import { searchPlates } from './guideSearch'

function searchIds(query, topic) {
  return searchPlates({ query, topic }).map(({ plate }) => plate.id)
}

function hasExpectedPlateInTopThree({ query, expectedPlateIds }) {
  return searchIds(query)
    .slice(0, 3)
    .some((id) => expectedPlateIds.includes(id))
}

// Both query sets are model-labelled.
test.each(vendorQueries)('"$query" has a fitting plate in the top three', (labelledQuery) => {
  expect(hasExpectedPlateInTopThree(labelledQuery)).toBe(true)
})

// The ranking and keywords are not tuned on this set, so it estimates unseen queries.
test('most held-out queries have a fitting plate in the top three', () => {
  expect(heldOutQueries.filter(hasExpectedPlateInTopThree).length).toBeGreaterThanOrEqual(16)
})

test.each(['', '  '])('the blank query "%s" lists every plate in id order', (query) => {
  expect(searchPlates({ query })).toEqual(
    GUIDE_PLATES.map((plate) => ({ plate, matchedTerms: [] })),
  )
})

test('a topic filters a blank query', () => {
  expect(searchIds('', 'Pricing')).toEqual([11, 12, 13, 14, 15, 16, 17, 18, 19, 20])
})

test('a topic filters ranked results', () => {
  const topics = searchPlates({ query: 'change', topic: 'Pricing' }).map(({ plate }) => plate.topic)
  expect(new Set(topics)).toEqual(new Set(['Pricing']))
})

test.each(GUIDE_PLATES)('the title of plate $id finds it first', ({ id, title }) => {
  expect(searchIds(title)[0]).toBe(id)
})

test.each(['change', 'tax', 'stock'])('titles with "%s" precede every other match', (query) => {
  const titleFlags = searchPlates({ query }).map(({ plate }) =>
    plate.title.toLowerCase().split(/\W/).includes(query),
  )
  expect(titleFlags.indexOf(false)).toBe(titleFlags.lastIndexOf(true) + 1)
  expect(titleFlags[0]).toBe(true)
})

test.each([
  ['keyword', 'drayage', 45],
  ['body', 'laundromat', 51],
  ['topic', 'applying and budgeting', 8],
])('matches a word of the %s', (_fieldName, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId)
})

test.each(['coun', 'counterf', 'counterfei'])('the prefix "%s" matches', (query) => {
  expect(searchIds(query)).toContain(66)
})

test('inflections of a word give the same results', () => {
  expect(searchIds('pricing')).toEqual(searchIds('prices'))
})

test.each([
  ['a missing letter', 'haggls', 54],
  ['an extra letter', 'bannner', 34],
  ['a wrong letter', 'hotal', 47],
  ['swapped letters', 'flaot', 61],
  ['two edits in a long word', 'countrfet', 66],
])('forgives %s', (_description, query, expectedId) => {
  expect(searchIds(query).slice(0, 3)).toContain(expectedId)
})

test('a known word is not treated as a typo', () => {
  const terms = searchPlates({ query: 'change' }).flatMap(({ matchedTerms }) => matchedTerms)
  expect(terms.filter((term) => !term.startsWith('chang'))).toEqual([])
})

test.each(['REFUND', 'réfùnd', 're\u0301fund', ' refund?! '])('"%s" equals "refund"', (query) => {
  expect(searchIds(query)).toEqual(searchIds('refund'))
  expect(searchIds(query)[0]).toBe(59)
})

test('stop words do not affect the results', () => {
  expect(searchIds('what should I do if it’s a chargeback')).toEqual(searchIds('chargeback'))
})

test('a query of only stop words matches titles', () => {
  expect(searchPlates({ query: 'how to' })[0].plate.title).toMatch(/how.* to/i)
})

test('an unknown word does not hide the matches of the others', () => {
  expect(searchIds('zzzzqq banner')[0]).toBe(34)
})

test.each(['zzzzqq', '???', '値段', 'x'.repeat(10_000)])('unmatched query %# is empty', (query) => {
  expect(searchIds(query)).toEqual([])
})

test('any text gives distinct plates', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      const ids = searchIds(query)
      expect(new Set(ids).size).toBe(ids.length)
    }),
    { seed: 1, numRuns: 200 },
  )
})

test('the index is built once, by the first non-blank query', () => {
  jest.isolateModules(() => {
    const addAll = jest.spyOn(jest.requireActual('minisearch').prototype, 'addAll')
    const isolatedModule = jest.requireActual('./guideSearch')

    isolatedModule.searchPlates({ query: '' })
    expect(addAll).not.toHaveBeenCalled()

    isolatedModule.searchPlates({ query: 'float' })
    isolatedModule.searchPlates({ query: 'banner' })
    expect(addAll).toHaveBeenCalledTimes(1)
  })
})
