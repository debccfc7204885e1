import {
  applyChangesSinceEntry,
  EMPTY_COUNT_DRAFT,
  enterCounts,
  getChangesSinceEntry,
  listSkippedDenominations,
} from './countDraft'

const DRAWER_BEFORE_SALE = { 500: 5, 100: 5 }
const DRAWER_AFTER_SALE = { 2000: 1, 500: 3, 100: 5 }
const draft = enterCounts(EMPTY_COUNT_DRAFT, { 500: 4 }, DRAWER_BEFORE_SALE)

test('a sale affects only the denominations that were already entered', () => {
  expect(getChangesSinceEntry(draft, DRAWER_AFTER_SALE)).toEqual({ 500: -2 })
})

test('entering a denomination again takes the sale into account', () => {
  const nextDraft = enterCounts(draft, { 500: 2 }, DRAWER_AFTER_SALE)

  expect(getChangesSinceEntry(nextDraft, DRAWER_AFTER_SALE)).toEqual({})
})

test('applying a sale keeps the difference that was found, once', () => {
  const nextDraft = applyChangesSinceEntry(draft, DRAWER_AFTER_SALE)

  expect(applyChangesSinceEntry(nextDraft, DRAWER_AFTER_SALE).counts).toEqual({ 500: 2 })
})

test('applying a sale never makes a count negative', () => {
  expect(applyChangesSinceEntry(draft, {}).counts).toEqual({})
})

test('a denomination set back to 0 is not skipped', () => {
  const nextDraft = enterCounts(draft, {}, DRAWER_BEFORE_SALE)

  expect(listSkippedDenominations(nextDraft, DRAWER_BEFORE_SALE)).toEqual([100])
})
