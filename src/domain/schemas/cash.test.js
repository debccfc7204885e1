import { cashMovementSchema, saleLinesSchema } from './cash'
import { parseOrThrow } from './fields'

const AMOUNTS = { qty: 1, unitPrice: 100, lineTotal: 100 }

test.each([
  ['no line', [], 'Add an item'],
  ['a line with no variant and a blank name', [{ ...AMOUNTS, customName: ' ' }], 'Enter a name'],
  ['a line with a variant and a name', [{ ...AMOUNTS, variantId: 'a', customName: 'b' }], 'name'],
  ['a quantity of 0', [{ ...AMOUNTS, variantId: 'a', qty: 0 }], '1 to 9,999'],
])('a sale with %s is invalid', (_, lines, message) => {
  expect(() => parseOrThrow(saleLinesSchema, lines)).toThrow(message)
})

test.each([
  [{ kind: 'in', inCounts: { 100: 0 } }, 'go into the box'],
  [{ kind: 'out' }, 'leave the box'],
  [{ kind: 'out', outCounts: { 500: 1 }, inCounts: { 100: 5 } }, 'must be less'],
  [{ kind: 'break', outCounts: { 500: 1 }, inCounts: { 100: 4 } }, 'add up the same'],
])('the movement %j is invalid', (movement, message) => {
  expect(() => parseOrThrow(cashMovementSchema, movement)).toThrow(message)
})
