import { buildEvent } from '../../../test/factories'
import { eventSchema } from './event'

function listInvalidFields(fields) {
  const { error } = eventSchema.safeParse(
    buildEvent({ startDate: '2027-01-01', endDate: '2027-01-01', ...fields }),
  )
  return error?.issues.map((issue) => issue.path.join('.')) ?? []
}

test.each([
  [{ endDate: '2028-01-01' }, []],
  [{ endDate: '2028-01-02' }, ['endDate']],
  [{ endDate: '2026-12-31' }, ['endDate']],
  [{ startDate: 'soon' }, ['startDate']],
  [{ sellingHoursPerDay: 0 }, []],
  [{ sellingHoursPerDay: 7.5 }, []],
  [{ sellingHoursPerDay: 24.5 }, ['sellingHoursPerDay']],
])('an event with %j has the invalid fields %j', (fields, invalidFields) => {
  expect(listInvalidFields(fields)).toEqual(invalidFields)
})

test('reversed dates are reported together with other invalid fields', () => {
  const fields = { sellingHoursPerDay: NaN, endDate: '2026-12-31' }

  expect(listInvalidFields(fields)).toEqual(['sellingHoursPerDay', 'endDate'])
})
