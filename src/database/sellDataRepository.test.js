import { createOpenEvent, createSale, createVariant } from '../../test/factories'
import { getSellData, updateSellDataAfterSale } from './sellDataRepository'

test('the reload after a sale keeps the identity of what the sale did not touch', async () => {
  const { database, eventId, variant } = await createOpenEvent()
  await createVariant(database, eventId, { label: 'Pin' })
  const sellData = await getSellData(database, eventId)
  await createSale(database, { variant })

  const updatedData = await updateSellDataAfterSale(database, sellData, [variant.id])

  expect(updatedData.variants[0].remainingQty).toBe(9)
  expect(updatedData.variants[1]).toBe(sellData.variants[1])
  expect(updatedData.deals).toBe(sellData.deals)
})
