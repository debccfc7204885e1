import { splitHighlights } from './guideHighlights'
import { searchPlates } from './guideSearch'

test('marks whole words and preserves case and punctuation', () => {
  expect(splitHighlights('Café prices, no exchange', ['cafe', 'pric', 'chang'])).toEqual([
    { text: 'Café', isMatch: true },
    { text: ' ', isMatch: false },
    { text: 'prices', isMatch: true },
    { text: ', no exchange', isMatch: false },
  ])
})

test('text is one segment when there are no matched terms', () => {
  expect(splitHighlights('Tape', [])).toEqual([{ text: 'Tape', isMatch: false }])
})

test.each(['bann', 'bannner', 'BANNERS'])('the query "%s" marks "banner"', (query) => {
  const [{ plate, matchedTerms }] = searchPlates({ query })
  expect(splitHighlights(plate.title, matchedTerms)).toContainEqual({
    text: 'banner',
    isMatch: true,
  })
})
