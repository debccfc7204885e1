import { formatCount, formatInteger, normalizeText } from './text'

test.each([
  ['  Moth   GARDEN ', 'moth garden'],
  ['Füchse Straße Łódź', 'fuchse strasse lodz'],
  ['Ａ５　ｽﾃｯｶｰ', 'a5 ステッカー'],
  ['Witch’s', "witch's"],
  ['バッジ 고양이', 'バッジ 고양이'],
])('%j is normalized to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected)
})

test.each([
  [[0, 'item'], '0 items'],
  [[1, 'item'], '1 item'],
  [[1200, 'item'], '1,200 items'],
  [[2, 'copy', 'copies'], '2 copies'],
])('the count %j reads %s', (parameters, expected) => {
  expect(formatCount(...parameters)).toBe(expected)
})

test('a negative integer has a true minus sign', () => {
  expect(formatInteger(-1200)).toBe('−1,200')
})
