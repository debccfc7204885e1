import { chooseBillKeys, findExactTender, findMissingCoin, resolvePaymentDraft } from './tender'

const denominations = [25, 100, 500, 1000, 2000, 5000]

test('an exact tender keeps the bills already taken', () => {
  const counts = findExactTender({ total: 2500, tenderedCounts: { 1000: 2 }, denominations })

  expect(counts).toEqual({ 1000: 2, 500: 1 })
})

test.each([
  [175, [1, 5, 10], null],
  [110, [1, 5, 10], 10],
  [105, [1, 5, 10], 5],
  [103, [5, 10], 3],
])('the missing coin for %i among %j is %p', (amount, candidateCoins, expectedCoin) => {
  expect(findMissingCoin({ amount, denominations, candidateCoins })).toBe(expectedCoin)
})

test.each([
  [denominations, 6, [100, 500, 1000, 2000, 5000], true],
  [denominations, 3, [1000, 2000, 5000], false],
  [[100, 500], 6, [100, 500], false],
  [[50, 25], 6, [25, 50], false],
])(
  '%j with room for %i keys gives %j',
  (values, maxKeyCount, keyDenominations, hasOnlyCoinsLeft) => {
    const keys = chooseBillKeys({ denominations: values, maxKeyCount, minorUnitsPerUnit: 100 })

    expect(keys).toEqual({ keyDenominations, hasOnlyCoinsLeft })
  },
)

test('a draft starts from the change that the drawer can pay', () => {
  const draft = resolvePaymentDraft({
    total: 300,
    tenderedCounts: { 2000: 1 },
    drawerCounts: { 1000: 1, 500: 1 },
  })

  expect(draft.payment.changeCounts).toEqual({ 1000: 1, 500: 1 })
  expect(draft).toMatchObject({ changeDue: 1700, unmatchedChange: 200 })
})

test('a draft names the limit on change', () => {
  const draft = resolvePaymentDraft({ total: 1, tenderedCounts: { 1e6: 2 }, drawerCounts: {} })

  expect(draft.errorMessage).toMatch(/more change than one sale can give/)
})
