import { importStock } from '../../src/database/stockTransferRepository'
import { openTab, press } from '../renderApp'
import {
  advanceClock,
  pressInTurn,
  PRINT_CHIP,
  renderSell,
  setUpSellTests,
  switchRehearsal,
} from '../sellActions'

const mockRenders = []

// The component is called as a function, so that a render caused by its own hooks is counted too.
function mockCountRenders(modulePath, getName) {
  const Component = jest.requireActual(modulePath).default
  function CountedComponent(props) {
    mockRenders.push(getName(props))
    return Component(props)
  }
  return { __esModule: true, default: CountedComponent }
}

jest.mock('../../src/screens/sell/PriceChip', () =>
  mockCountRenders('../../src/screens/sell/PriceChip', ({ variant }) => variant.label),
)
jest.mock('../../src/screens/sell/ChipGrid', () =>
  mockCountRenders('../../src/screens/sell/ChipGrid', () => 'grid'),
)
jest.mock('../../src/screens/sell/TenderPanel', () =>
  mockCountRenders('../../src/screens/sell/TenderPanel', () => 'panel'),
)

setUpSellTests()

async function renderVariants(variantCount) {
  const rows = Array.from({ length: variantCount - 1 }, (_, index) => ({
    productName: 'Sticker',
    variantLabel: `Design ${index}`,
    price: 400,
    unitCost: 0,
    openingQty: 5,
  }))
  const fixture = await renderSell({
    seed: ({ database, eventId }) => importStock(database, eventId, rows),
  })
  // FlashList mounts the rows beyond the viewport some frames after the first ones.
  await advanceClock(1000)
  return fixture
}

/** Returns the renders and the SQL statements that runSteps causes. */
async function recordWork({ connection }, runSteps) {
  const statements = []
  connection.onStatement = (sql) => statements.push(sql)
  mockRenders.length = 0
  await runSteps()
  connection.onStatement = null
  return { statements, renders: [...mockRenders] }
}

test.each([60, 600])(
  'among %i variants a chip tap renders its chip and the panel',
  async (count) => {
    const { database } = await renderVariants(count)

    const work = await recordWork(database, () => press(PRINT_CHIP))

    expect(work).toEqual({ statements: [], renders: ['A5 Print', 'panel'] })
  },
)

test('a chip tap in Rehearsal costs the same', async () => {
  const { database } = await renderVariants(60)
  await switchRehearsal()

  const work = await recordWork(database, () => press(PRINT_CHIP))

  expect(work).toEqual({ statements: [], renders: ['A5 Print', 'panel'] })
})

test('a sale reloads and renders only the variant that it sold', async () => {
  const { database } = await renderVariants(600)
  await press(PRINT_CHIP)

  const { statements, renders } = await recordWork(database, () => press('Pay with 20'))

  const variantReads = statements.filter((sql) => sql.includes('AS soldQty'))
  expect(variantReads).toEqual([expect.stringContaining('variants.id IN')])
  expect(renders.filter((name) => name.startsWith('Design'))).toEqual([])
})

test('a sale runs no statement for tabs that are not showing', async () => {
  const { database } = await renderVariants(60)
  const sellPrint = () => pressInTurn(PRINT_CHIP, 'Card/other')
  const workAlone = await recordWork(database, sellPrint)

  for (const tab of ['Stock', 'Cash', 'Expenses', 'Queues', 'Numbers', 'Sell']) await openTab(tab)
  const workWithTabs = await recordWork(database, sellPrint)

  expect(workWithTabs.statements).toEqual(workAlone.statements)
})
