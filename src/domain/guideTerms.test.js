import { splitWords, stemWord } from './guideTerms'

test.each([
  ['price', 'pricing'],
  ['ship', 'shipping'],
  ['sell', 'selling'],
  ['box', 'boxes'],
  ['copy', 'copies'],
  ['reject', 'rejected'],
  ['business', 'businesses'],
])('"%s" and "%s" share a stem', (word, inflection) => {
  expect(stemWord(inflection)).toBe(stemWord(word))
})

test.each(['bring', 'care', 'bus', 'red'])('"%s" is its own stem', (word) => {
  expect(stemWord(word)).toBe(word)
})

test('amounts and contractions are single words', () => {
  expect(splitWords('Won’t pay 1,200.00, mid-show.')).toEqual([
    'Won’t',
    'pay',
    '1,200.00',
    'mid',
    'show',
  ])
})
