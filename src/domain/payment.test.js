import { listPaymentLabels, settlePayment } from './payment'

function settle(total, payment, drawerCounts = {}) {
  return settlePayment({ total, payment, drawerCounts })
}

test('an event with no named method offers Card/other', () => {
  expect(listPaymentLabels({ paymentLabels: [] })).toEqual(['Card/other'])
  expect(listPaymentLabels({ paymentLabels: ['Venmo'] })).toEqual(['Venmo'])
})

test.each([
  ['cash', { 1000: 1 }, null],
  ['split', { 500: 1 }, 'Venmo'],
  ['other', {}, 'Venmo'],
])('a total of 1000 is a %s sale with the bills %j', (tenderType, tenderedCounts, paymentLabel) => {
  const { settlement } = settle(1000, { tenderedCounts, paymentLabel: 'Venmo' })

  expect(settlement).toMatchObject({ tenderType, paymentLabel })
})

test('a total of 0 needs no payment', () => {
  expect(settle(0, {}).settlement).toMatchObject({ tenderType: 'cash', cashAmount: 0 })
})

test.each([
  [{ 2000: 1 }, 1700],
  [{ 1000: 1, 500: 1 }, 200],
])('with 1700 due, the drawer %j is short by %i', (drawerCounts, shortfall) => {
  const result = settle(300, { tenderedCounts: { 2000: 1 } }, drawerCounts)

  expect(result).toEqual({ shortfall, changeDue: 1700 })
})

test('a negative drawer count does not cancel a bill just tendered', () => {
  const { settlement } = settle(500, { tenderedCounts: { 500: 2 } }, { 500: -2 })

  expect(settlement.changeCounts).toEqual({ 500: 1 })
})

test('the change due can be 1,000,000 and no more', () => {
  const payment = { tenderedCounts: { 1_000_000: 2 } }

  expect(settle(1_000_000, payment).settlement.changeCounts).toEqual({ 1_000_000: 1 })
  expect(() => settle(999_999, payment)).toThrow('1,000,000')
})
