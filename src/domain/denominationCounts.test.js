import { addCounts, countPieces, listPieces, subtractCounts, sumCounts } from './denominationCounts'

test('sumCounts multiplies each denomination by its count', () => {
  expect(sumCounts({ 25: 4, 500: 2 })).toBe(1100)
})

test('countPieces ignores the value of the pieces', () => {
  expect(countPieces({ 25: 4, 500: 2 })).toBe(6)
})

test('addCounts applies the multiplier to the added counts', () => {
  expect(addCounts({ 100: 1 }, { 100: 1, 500: 2 }, 3)).toEqual({ 100: 4, 500: 6 })
})

test('subtractCounts drops zero entries and keeps negative ones', () => {
  expect(subtractCounts({ 100: 1 }, { 100: 1, 500: 2 })).toEqual({ 500: -2 })
})

test('listPieces returns the largest denomination first', () => {
  expect(listPieces({ 100: 3, 500: 1, 2000: 0 })).toEqual([
    { denomination: 500, count: 1 },
    { denomination: 100, count: 3 },
  ])
})
