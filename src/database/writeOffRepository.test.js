import { expectRefusal } from '../../test/databaseAssertions'
import { createOpenEvent, createSale } from '../../test/factories'
import { listWriteOffs, recordWriteOff } from './writeOffRepository'

test('a repeated write-off with the same id is recorded once', async () => {
  const { database, eventId, variant } = await createOpenEvent({ variant: { openingQty: 2 } })
  const input = { id: 'a', variantId: variant.id, qty: 2, reason: 'lost' }

  await Promise.all([recordWriteOff(database, input), recordWriteOff(database, input)])

  expect(await listWriteOffs(database, eventId)).toMatchObject([{ ...input, label: 'A5 Print' }])
})

test('an oversold variant has 0 left to write off', async () => {
  const { database, variant } = await createOpenEvent({ variant: { openingQty: 1 } })
  await createSale(database, { variant, qty: 3 })

  const write = () => recordWriteOff(database, { variantId: variant.id, qty: 1, reason: 'lost' })

  await expectRefusal(database, write, 'Only 0 left')
})
