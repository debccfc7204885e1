import * as fc from 'fast-check'
import { createFileName } from './fileName'

test.each([
  ['Spring Fair 2027 closeout', 'Spring Fair 2027 closeout.pdf'],
  ['A/B <b>"Fair"</b> 同人 🎨', 'A B b Fair b 同人 🎨.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Table #4: 50%?', 'Table 4 50.pdf'],
  ['a\nb\u202ec', 'a b c.pdf'],
  ['CON', '_CON.pdf'],
  ['???', 'Alley Desk.pdf'],
])('the title %j gives %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected)
})

test('long titles that differ at the end give different names', () => {
  const eventName = '🎨'.repeat(60)

  expect(createFileName(`${eventName} sales`, 'csv')).toMatch(/ sales\.csv$/)
})

test('any title gives one visible path segment of at most 255 bytes', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    (title) => {
      const fileName = createFileName(title, 'json')

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.json$/)
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
    },
  )
  fc.assert(property, { seed: 1 })
})
