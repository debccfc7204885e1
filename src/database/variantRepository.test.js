import { expectRefusal } from '../../test/databaseAssertions'
import { createOpenEvent, getRemainingQty } from '../../test/factories'
import { deleteProduct } from './productRepository'
import { addStock } from './variantRepository'

test.each([0, -1, 1.5, NaN])('adding a quantity of %s is refused', async (qty) => {
  const { database, variant } = await createOpenEvent()

  await expectRefusal(database, () => addStock(database, variant.id, qty), 'from 1 to 9,999')
})

test('at most 9,999 units can be added in total', async () => {
  const { database, variant } = await createOpenEvent({ variant: { openingQty: 1 } })

  await addStock(database, variant.id, 9999)

  await expectRefusal(database, () => addStock(database, variant.id, 1), 'At most 9,999')
  expect(await getRemainingQty(database, variant)).toBe(10_000)
})

test('adding stock to a deleted variant is refused', async () => {
  const { database, variant } = await createOpenEvent()
  await deleteProduct(database, variant.productId)

  await expectRefusal(database, () => addStock(database, variant.id, 1), 'no longer here')
})
