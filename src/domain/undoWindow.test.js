import { getUndoSecondsLeft } from './undoWindow'

test.each([
  [0, 10],
  [9_999, 1],
  [10_000, 0],
  [-3_600_000, 0],
])('%i ms after the sale, %i seconds are left', (elapsedMs, expectedSeconds) => {
  expect(getUndoSecondsLeft(5_000_000, 5_000_000 + elapsedMs)).toBe(expectedSeconds)
})
