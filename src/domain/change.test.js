import * as fc from 'fast-check'
import { MAX_CHANGE_DUE, MAX_PIECES_PER_COUNT } from '../constants/limits'
import { calculateChange, findFewestPieces } from './change'
import { searchChange } from './changeSearch'
import { tabulateChange } from './changeTable'
import { countPieces, listPieces, sumCounts } from './denominationCounts'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 }
const EURO_DENOMINATIONS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000]

function buildDrawerArbitrary(denominationArbitrary, { maxKeys, maxCount }) {
  return fc.dictionary(denominationArbitrary.map(String), fc.integer({ min: -1, max: maxCount }), {
    maxKeys,
    size: 'max',
  })
}

function solveByBruteForce(amountDue, [entry, ...otherEntries]) {
  if (!entry) return { shortfall: amountDue, pieceCount: 0 }
  let best = solveByBruteForce(amountDue, otherEntries)
  for (let count = 1; count <= entry.count && count * entry.denomination <= amountDue; count++) {
    const rest = solveByBruteForce(amountDue - count * entry.denomination, otherEntries)
    const pieceCount = rest.pieceCount + count
    if ((rest.shortfall - best.shortfall || pieceCount - best.pieceCount) < 0) {
      best = { shortfall: rest.shortfall, pieceCount }
    }
  }
  return best
}

function summarizeChange(amountDue, drawerCounts, changeCounts) {
  return {
    shortfall: amountDue - sumCounts(changeCounts),
    pieceCount: countPieces(changeCounts),
    isAvailable: listPieces(changeCounts).every(
      ({ denomination, count }) => count > 0 && count <= drawerCounts[denomination],
    ),
  }
}

function listSupply(drawerCounts) {
  return listPieces(drawerCounts).filter(({ count }) => count > 0)
}

function summarizeSolver(solve, amountDue, drawerCounts) {
  const supply = listSupply(drawerCounts)
  const entries = solve(amountDue, supply, Infinity).map((count, index) => [
    supply[index].denomination,
    count,
  ])
  return summarizeChange(amountDue, drawerCounts, Object.fromEntries(entries))
}

describe('calculateChange', () => {
  test.each([
    ['uses the fewest pieces', 1000, { 100: 5, 500: 5, 2000: 1 }, { 500: 2 }, 0],
    ['skips a bill that blocks exact change', 6000, { 2000: 3, 5000: 1 }, { 2000: 3 }, 0],
    ['beats the greedy choice', 6, { 1: 9, 3: 9, 4: 9 }, { 3: 2 }, 0],
    ['returns no pieces when nothing is due', 0, { 100: 5 }, {}, 0],
    ['reports the whole amount when no piece fits', 1700, { 2000: 1 }, {}, 1700],
    ['pays the largest payable amount', 1700, { 500: 1, 1000: 1 }, { 500: 1, 1000: 1 }, 200],
    ['treats a negative count as zero', 500, { 100: 5, 500: -2 }, { 100: 5 }, 0],
  ])('%s', (_, amountDue, drawerCounts, changeCounts, shortfall) => {
    expect(calculateChange(amountDue, drawerCounts)).toEqual({ changeCounts, shortfall })
  })

  test.each([-1, 0.5, NaN, undefined])('rejects an amountDue of %p', (amountDue) => {
    expect(() => calculateChange(amountDue, { 1: 1 })).toThrow('amountDue must be')
  })

  test('equals brute force for any denominations, as does each solver', () => {
    const drawers = buildDrawerArbitrary(fc.integer({ min: 1, max: 60 }), {
      maxKeys: 6,
      maxCount: 5,
    })
    fc.assert(
      fc.property(fc.nat(250), drawers, (amountDue, drawerCounts) => {
        const best = solveByBruteForce(amountDue, listPieces(drawerCounts))
        const expected = { ...best, isAvailable: true }
        const { changeCounts, shortfall } = calculateChange(amountDue, drawerCounts)

        expect(shortfall).toBe(expected.shortfall)
        expect(summarizeChange(amountDue, drawerCounts, changeCounts)).toEqual(expected)
        expect(summarizeSolver(searchChange, amountDue, drawerCounts)).toEqual(expected)
        expect(summarizeSolver(tabulateChange, amountDue, drawerCounts)).toEqual(expected)
      }),
      PROPERTY_OPTIONS,
    )
  })

  test.each([
    ['many denominations', { maxKeys: 13, maxCount: 15 }],
    ['many pieces', { maxKeys: 4, maxCount: 500 }],
  ])('the search picks the same pieces as the table with %s', (_, drawerSize) => {
    const drawers = buildDrawerArbitrary(fc.constantFrom(...EURO_DENOMINATIONS, 25), drawerSize)
    fc.assert(
      fc.property(fc.nat(10_000), drawers, (amountDue, drawerCounts) => {
        const supply = listSupply(drawerCounts)

        expect(searchChange(amountDue, supply, Infinity)).toEqual(tabulateChange(amountDue, supply))
      }),
      PROPERTY_OPTIONS,
    )
  })

  test('equals brute force when each denomination divides the next', () => {
    const denomination = fc.constantFrom(2, 4, 12, 24, 120, 360)
    const drawers = buildDrawerArbitrary(denomination, { maxKeys: 6, maxCount: 5 })
    fc.assert(
      fc.property(fc.nat(900), drawers, (amountDue, drawerCounts) => {
        const best = solveByBruteForce(amountDue, listPieces(drawerCounts))

        const { changeCounts } = calculateChange(amountDue, drawerCounts)

        expect(summarizeChange(amountDue, drawerCounts, changeCounts)).toEqual({
          ...best,
          isAvailable: true,
        })
      }),
      PROPERTY_OPTIONS,
    )
  })

  test('solves 20 odd denominations at the count and amount limits', () => {
    const drawerCounts = Object.fromEntries(
      Array.from({ length: 20 }, (_, index) => [1001 + 2 * index, MAX_PIECES_PER_COUNT]),
    )

    const { changeCounts, shortfall } = calculateChange(MAX_CHANGE_DUE, drawerCounts)

    expect(shortfall).toBe(0)
    // 963 pieces would reach the amount, but an odd number of odd pieces has an odd sum.
    expect(countPieces(changeCounts)).toBe(964)
  })
})

describe('findFewestPieces', () => {
  test('forms the amount from an unlimited supply', () => {
    expect(findFewestPieces(1500, [100, 2000, 500, 1000])).toEqual({ 500: 1, 1000: 1 })
  })

  test('returns null when the denominations cannot form the amount', () => {
    expect(findFewestPieces(1510, [25, 100, 500])).toBeNull()
  })

  test('returns no pieces for 0', () => {
    expect(findFewestPieces(0, [100])).toEqual({})
  })

  test('forms a cart total far above the change limit', () => {
    expect(findFewestPieces(9_999_000_003, EURO_DENOMINATIONS)).toEqual({
      1: 1,
      2: 1,
      5000: 1_999_800,
    })
  })
})
