import * as fc from 'fast-check'
import { calculateChange } from './change'
import { suggestTenders } from './changeAdvice'
import { addCounts, sumCounts } from './denominationCounts'

const DOLLAR_DENOMINATIONS = [25, 100, 500, 1000, 2000, 5000]

function suggestDollarTenders(total, tenderedCounts, drawerCounts) {
  return suggestTenders({
    total,
    tenderedCounts,
    drawerCounts,
    denominations: DOLLAR_DENOMINATIONS,
  })
}

test('a small top-up unlocks a larger bill in the drawer', () => {
  expect(suggestDollarTenders(1300, { 2000: 1 }, { 1000: 2 })[0]).toEqual({
    kind: 'topUp',
    tenderedCounts: { 100: 3, 2000: 1 },
    addedCounts: { 100: 3 },
    changeCounts: { 1000: 1 },
  })
})

test('one larger piece is preferred to several smaller ones as a top-up', () => {
  const [option] = suggestDollarTenders(1400, { 2000: 1 }, { 1000: 1, 100: 1 })

  expect(option).toMatchObject({ addedCounts: { 500: 1 }, changeCounts: { 100: 1, 1000: 1 } })
})

test('a top-up that is repaid with one bill is preferred to one that drains small pieces', () => {
  const [option] = suggestDollarTenders(1200, { 2000: 1 }, { 1000: 1, 100: 3 })

  expect(option).toMatchObject({ addedCounts: { 100: 2 }, changeCounts: { 1000: 1 } })
})

test('the nearest smaller bill that covers the total is offered', () => {
  expect(suggestDollarTenders(800, { 5000: 1 }, { 100: 4, 1000: 1 })[0]).toEqual({
    kind: 'otherBill',
    tenderedCounts: { 1000: 1 },
    changeCounts: { 100: 2 },
  })
})

test('several smaller bills are offered when no single one covers the total', () => {
  expect(suggestDollarTenders(3500, { 5000: 1 }, { 500: 1 })[0]).toEqual({
    kind: 'otherBill',
    tenderedCounts: { 2000: 2 },
    changeCounts: { 500: 1 },
  })
})

test('a larger bill comes after the exact amount', () => {
  expect(suggestDollarTenders(1000, { 2000: 1 }, { 2000: 2 })).toEqual([
    { kind: 'exact', tenderedCounts: { 1000: 1 }, changeCounts: {} },
    { kind: 'otherBill', tenderedCounts: { 5000: 1 }, changeCounts: { 2000: 2 } },
  ])
})

test('a top-up that only gets the tendered bill back is not offered', () => {
  expect(suggestDollarTenders(300, { 2000: 1 }, { 2000: 1 })).toEqual([
    { kind: 'exact', tenderedCounts: { 100: 3 }, changeCounts: {} },
  ])
})

test('nothing is offered when the denominations cannot settle the total', () => {
  expect(suggestDollarTenders(310, { 500: 1 }, { 25: 9, 100: 9 })).toEqual([])
})

test('every option works when followed', () => {
  const denominationsArbitrary = fc.oneof(
    fc.constant([1, 5, 10, 20, 50, 100]),
    fc.uniqueArray(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 7 }),
  )
  const saleArbitrary = denominationsArbitrary.chain((denominations) =>
    fc.record({
      denominations: fc.constant(denominations),
      bill: fc.constantFrom(...denominations),
      total: fc.integer({ min: 1, max: 150 }),
      drawerCounts: fc.dictionary(
        fc.constantFrom(...denominations.map(String)),
        fc.integer({ min: -1, max: 4 }),
      ),
    }),
  )
  const seenKinds = new Set()

  fc.assert(
    fc.property(saleArbitrary, ({ bill, ...sale }) => {
      const tenderedCounts = { [bill]: Math.ceil(sale.total / bill) }
      const options = suggestTenders({ ...sale, tenderedCounts })

      for (const option of options) {
        seenKinds.add(option.kind)
        const changeDue = sumCounts(option.tenderedCounts) - sale.total
        const availableCounts = addCounts(sale.drawerCounts, option.tenderedCounts)
        expect(calculateChange(changeDue, availableCounts)).toEqual({
          changeCounts: option.changeCounts,
          shortfall: 0,
        })
      }
      for (const topUp of options.filter(({ kind }) => kind === 'topUp')) {
        expect(topUp.tenderedCounts).toEqual(addCounts(tenderedCounts, topUp.addedCounts))
      }
    }),
    { seed: 1, numRuns: 1000 },
  )

  expect(seenKinds).toEqual(new Set(['topUp', 'otherBill', 'exact']))
})
