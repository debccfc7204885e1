import { getDenominationHue } from './denominationHue'

test('US dollar denominations have their assigned hues', () => {
  const hues = [25, 100, 500, 1000, 2000, 5000, 10000].map(getDenominationHue)

  expect(hues).toEqual(['slate', 'slate', 'violet', 'amber', 'green', 'pink', 'blue'])
})
