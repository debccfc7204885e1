import { toLocalDate } from '../src/domain/dates'
import { parseStockFile } from '../src/formats/stockImport'
import { setTimeZone } from './setTimeZone'

test.each(['utf8', 'utf16le', 'latin1'])(
  "a stock file in %s is decoded beside Expo's UTF-8-only TextDecoder",
  (encoding) => {
    const bytes = new Uint8Array(Buffer.from('Item,Price\r\nFüchse,3\r\n', encoding))

    expect(parseStockFile(bytes, { currencyExponent: 2 }).rows[0].productName).toBe('Füchse')
  },
)

test.each([
  ['Asia/Manila', '2027-09-05'],
  ['America/Los_Angeles', '2027-09-04'],
])('the time zone %s applies under a phone preset', (timeZone, expectedDate) => {
  setTimeZone(timeZone)

  expect(toLocalDate(new Date('2027-09-04T19:30:00Z'))).toBe(expectedDate)
})
