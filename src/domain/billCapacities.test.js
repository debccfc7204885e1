import { findScarceDenomination } from './billCapacities'

const denominations = [25, 100, 500, 1000, 2000]

test.each([
  ['the missing small piece', 1200, { 500: 20 }, 100],
  ['the larger of two that help equally', 1000, {}, 1000],
  ['null when no bill is low', 1200, { 500: 20, 100: 30 }, null],
  ['null when no denomination can form the change', 1210, {}, null],
])('the scarce denomination is %s', (_name, typicalTotal, drawerCounts, expected) => {
  expect(findScarceDenomination({ denominations, typicalTotal, drawerCounts })).toBe(expected)
})
