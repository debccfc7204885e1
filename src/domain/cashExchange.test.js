import { listBreakOptions, proposeRefund } from './cashExchange'

const DENOMINATIONS = [25, 100, 500, 1000, 2000, 5000]
const SALE = { cashAmount: 300, tip: 0, tenderedCounts: { 500: 1 }, changeCounts: { 100: 2 } }

test('a refund is paid exactly when the drawer can', () => {
  expect(proposeRefund(SALE, { 500: 1, 100: 3 })).toEqual({ outCounts: { 100: 3 }, inCounts: {} })
})

test('a refund reverses the sale when the drawer lacks small pieces', () => {
  expect(proposeRefund(SALE, { 500: 1 })).toEqual({ outCounts: { 500: 1 }, inCounts: { 100: 2 } })
})

test('a refund that the drawer cannot pay proposes the largest payable amount', () => {
  expect(proposeRefund(SALE, { 100: 1 })).toEqual({ outCounts: { 100: 1 }, inCounts: {} })
})

test('break options are the smaller denominations that make up the rest', () => {
  const exchange = { outCounts: { 2000: 1 }, inCounts: { 500: 3 } }

  expect(listBreakOptions(exchange, DENOMINATIONS)).toEqual([{ 500: 1 }, { 100: 5 }, { 25: 20 }])
})

test('a balanced exchange has no break options', () => {
  expect(listBreakOptions({ outCounts: { 500: 1 }, inCounts: { 100: 5 } }, DENOMINATIONS)).toEqual(
    [],
  )
})
