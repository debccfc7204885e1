import {
  countBreakableSales,
  getChangeStatus,
  getLowerMedian,
  MAX_BREAK_COUNT,
} from './changeCapacity'

const DENOMINATIONS = [5000, 100, 2000, 500, 1000]

describe('countBreakableSales', () => {
  test.each([
    ['counts sales until the change runs out', 1000, { 100: 5, 500: 5 }, 3],
    ['stops at the cap', 1000, { 1000: 50 }, MAX_BREAK_COUNT],
    ['treats a negative count as zero', 1000, { 500: 2, 1000: -3 }, 1],
    ['needs no change when the bill equals the total', 2000, {}, MAX_BREAK_COUNT],
    ['needs no change for a zero total', 0, {}, MAX_BREAK_COUNT],
    ['is 0 when the bill is below the total', 2500, { 500: 9 }, 0],
  ])('%s', (_, typicalTotal, drawerCounts, expectedCount) => {
    expect(countBreakableSales({ denomination: 2000, typicalTotal, drawerCounts })).toBe(
      expectedCount,
    )
  })
})

describe('getChangeStatus', () => {
  const getStatus = (typicalTotal, drawerCounts) =>
    getChangeStatus({ denominations: DENOMINATIONS, typicalTotal, drawerCounts })

  test.each([
    ['ok', { 1000: 8 }, [8, 2]],
    ['partial', { 1000: 3 }, [3, 0]],
    ['none', { 100: 3 }, [0, 0]],
  ])('is %s for the two largest bills with drawer %j', (level, drawerCounts, saleCounts) => {
    expect(getStatus(1000, drawerCounts)).toEqual({
      level,
      bills: [
        { denomination: 2000, saleCount: saleCounts[0] },
        { denomination: 5000, saleCount: saleCounts[1] },
      ],
    })
  })

  test('skips a bill below the typical total', () => {
    expect(getStatus(3000, { 2000: 1 })).toEqual({
      level: 'ok',
      bills: [{ denomination: 5000, saleCount: 1 }],
    })
  })

  test.each([null, 6000])('is unknown for a typical total of %p', (typicalTotal) => {
    expect(getStatus(typicalTotal, { 100: 5 })).toEqual({ level: 'unknown', bills: [] })
  })
})

test.each([
  [[], null],
  [[1000, 90, 200], 200],
  [[1000, 90, 200, 400], 200],
])('the lower median of %j is %p', (values, expectedMedian) => {
  expect(getLowerMedian(values)).toBe(expectedMedian)
})
