// Random operations run on a database file and on EventModel, which must agree after each one.
// MODEL_OPERATION_COUNT sets the operations per platform, and MODEL_SEED the first seed.
// MODEL_CHECK_INTERVAL=10 compares the whole state after every tenth only, to shorten a long run.
import * as fc from 'fast-check'
import { restoreBackup } from '../../src/database/backupRestore'
import { saveFloatCount } from '../../src/database/drawerRepository'
import { closeEvent, reopenEvent } from '../../src/database/eventRepository'
import { getSellData, updateSellDataAfterSale } from '../../src/database/sellDataRepository'
import { RuleError } from '../../src/domain/RuleError'
import { createTestConnection } from '../createTestConnection'
import { createEvent, createTestDatabase, createVariant } from '../factories'
import { withDatabasePath } from '../withDatabasePath'
import { CASH_OPERATIONS } from './cashOperations'
import { EventModel, ModelRefusal } from './EventModel'
import { getExpectedState, readStoredLists, readStoredState } from './eventState'
import { DENOMINATIONS } from './modelPieces'
import { STOCK_OPERATIONS } from './stockOperations'
import { createParsedBackup } from './writeFixture'

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 1000)
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1)
const CHECK_INTERVAL = Number(process.env.MODEL_CHECK_INTERVAL ?? 1)
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 200
const MAX_SEQUENCE_LENGTH = 200
const MINUTE_MS = 60_000

const EVENT = { startDate: '2027-01-08', endDate: '2027-01-10', denominations: DENOMINATIONS }
const FLOAT_COUNTS = { 25: 4, 100: 5, 500: 2 }
const VARIANTS = [
  { label: 'Print', price: 1500, unitCost: 333, openingQty: 30, restockThreshold: 3 },
  { label: 'Sticker', price: 325, unitCost: 41, openingQty: 6, restockThreshold: 5 },
  { label: 'Zine', price: 800, unitCost: 0, openingQty: 0, restockThreshold: 0 },
]

// An operation has a weight, optional `inputs` (arbitraries by name) and run(context, input).
// run passes context.applyStep two functions: the step on the model, and the step on the database.
const OPERATIONS = {
  ...CASH_OPERATIONS,
  ...STOCK_OPERATIONS,
  close: {
    weight: 1,
    run: ({ model, applyStep }) =>
      applyStep(
        () => model.editRecord(model, { isClosed: true }),
        (database) => closeEvent(database, model.id),
      ),
  },
  reopen: {
    weight: 7,
    run: ({ model, applyStep }) =>
      applyStep(
        () => Object.assign(model, { isClosed: false }),
        (database) => reopenEvent(database, model.id),
      ),
  },
  backUpAndRestore: {
    weight: 1,
    run: ({ applyStep }) =>
      applyStep(
        () => {},
        async (database) => restoreBackup(database, await createParsedBackup(database)),
      ),
  },
  restart: { weight: 2, run: ({ restartApp }) => restartApp() },
  shiftClock: {
    weight: 5,
    inputs: { minutes: fc.integer({ min: -1800, max: 1500 }) },
    run: ({ now }, { minutes }) => now.setTime(now.getTime() + minutes * MINUTE_MS),
  },
}

const stepArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight, inputs = {} }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      eventIndex: fc.constantFrom(0, 0, 1),
      input: fc.record(inputs),
    }),
  })),
)
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: MAX_SEQUENCE_LENGTH, size: 'max' })

async function createModel(database) {
  const eventId = await createEvent(database, EVENT)
  const variants = []
  for (const fields of VARIANTS) {
    const { id, productId } = await createVariant(database, eventId, fields)
    variants.push({ id, productId, ...fields })
  }
  return new EventModel(eventId, variants)
}

async function getOutcome(step, RefusalError) {
  try {
    const result = await step()
    return result?.shortfall ? `shortfall of ${result.shortfall}` : 'applied'
  } catch (error) {
    if (error instanceof RefusalError) return 'refused'
    throw error
  }
}

async function runSteps(steps, filePath, platform) {
  const now = new Date(2027, 0, 9, 12)
  const connect = () => createTestConnection(filePath, { platform })
  const startApp = () => createTestDatabase({ connection: connect(), getNow: () => now })
  let database = await startApp()

  async function expectAgreement(model) {
    const storedState = await readStoredState(database, model.id)
    expect(storedState).toMatchObject(getExpectedState(model))
    return storedState
  }

  async function applyStep(updateModel, write) {
    const outcome = await getOutcome(() => write(database), RuleError)
    expect(outcome).toBe(await getOutcome(updateModel, ModelRefusal))
    return outcome
  }

  /** Also compares the whole state, and Sell's partial reload with a full one. */
  async function applyCheckedStep(model, updateModel, write) {
    const sellData = await getSellData(database, model.id)
    let soldVariantIds
    const unsubscribe = database.subscribe((change) => ({ soldVariantIds } = change))
    const outcome = await applyStep(updateModel, write)
    unsubscribe()

    const storedState = await expectAgreement(model)
    if (soldVariantIds) {
      const updatedSellData = await updateSellDataAfterSale(database, sellData, soldVariantIds)
      expect(updatedSellData).toEqual(storedState.sellData)
    }
    return outcome
  }

  try {
    // One event starts open and the other in planning.
    const models = [await createModel(database), await createModel(database)]
    await saveFloatCount(database, models[0].id, { kind: 'opening', counts: FLOAT_COUNTS })
    models[0].countDrawer('opening', FLOAT_COUNTS)

    async function restartApp() {
      await database.close()
      database = await startApp()
      for (const model of models) await expectAgreement(model)
    }

    for (const [stepIndex, { name, eventIndex, input }] of steps.entries()) {
      const model = models[eventIndex]
      const isChecked = (stepIndex + 1) % CHECK_INTERVAL === 0
      const context = {
        model,
        now,
        restartApp,
        id: `step-${stepIndex}`,
        readLists: () => readStoredLists(database, model.id),
        applyStep: isChecked ? (...step) => applyCheckedStep(model, ...step) : applyStep,
      }
      await OPERATIONS[name].run(context, input)
    }
    await restartApp()
  } finally {
    await database.close()
  }
}

test.each([
  ['ios', FIRST_SEED],
  ['android', -FIRST_SEED],
])(
  'stock, drawer and figures agree with the model under %s binding',
  async (platform, firstSeed) => {
    let operationCount = 0
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      await withDatabasePath((filePath) => runSteps(steps, filePath, platform))
      operationCount += steps.length
    })

    for (let seed = firstSeed; operationCount < OPERATION_COUNT; seed += Math.sign(firstSeed)) {
      await fc.assert(property, { seed, numRuns: 1, unbiased: true })
    }
  },
  TIMEOUT_MS,
)
