import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'
import { MAX_BACKUP_FILE_BYTES } from '../../src/constants/limits'
import { deleteEvent, listEvents } from '../../src/database/eventRepository'
import { undoSale } from '../../src/database/saleRepository'
import { loadSettings } from '../../src/database/settingsStorage'
import { DEFAULT_SETTINGS } from '../../src/domain/schemas/settings'
import { buildPickedFile, createBackupText, createFullEvent, dumpTables } from '../backupData'
import {
  countAllRows,
  createOpenEvent,
  createSale,
  createTestDatabase,
  failNextWrite,
} from '../factories'
import backupFixture from '../fixtures/version1/backup.json'
import { press, renderApp } from '../renderApp'

const FIXTURE_TEXT = JSON.stringify(backupFixture)

beforeEach(() => AsyncStorage.clear())

async function chooseFile(file, database) {
  const result = await renderApp({ database })
  result.services.filePicker.pickFile.mockResolvedValueOnce(file)
  await press('Settings')
  await press(/^Restore a backup/)
  await press('Choose a file')
  return result
}

async function previewBackup(text, database) {
  const result = await chooseFile(buildPickedFile(text), database)
  await screen.findByText('In this backup')
  return result
}

describe('backing up', () => {
  async function openSettings() {
    const { database } = await createOpenEvent()
    const { services } = await renderApp({ database })
    await press('Settings')
    return services.fileExporter
  }

  test('shares one JSON file with every event and the settings', async () => {
    const { shareTextFile } = await openSettings()

    await press(/^Back up everything/)

    const [[{ fileName, fileType, text }]] = shareTextFile.mock.calls
    expect([fileName, fileType]).toEqual([expect.stringMatching(/^Alley Desk backup \d/), 'json'])
    expect(JSON.parse(text)).toMatchObject({
      settings: { themeMode: 'system' },
      events: [{ event: { name: 'Winter Comic Fair' } }],
    })
  })

  test('a failure is reported, and the next try shares the file', async () => {
    const { shareTextFile } = await openSettings()
    shareTextFile.mockRejectedValueOnce(new Error('ENOSPC'))

    await press(/^Back up everything/)
    expect(screen.getByText('Could not make the backup, try again')).toBeOnTheScreen()
    await press(/^Back up everything/)

    expect(shareTextFile).toHaveBeenCalledTimes(2)
  })
})

test('the preview shows what the file holds and writes nothing', async () => {
  const { database } = await previewBackup(FIXTURE_TEXT)

  expect(screen.getByText('2 events')).toBeOnTheScreen()
  expect(screen.getByText('5 sales · 1 photo · your settings')).toBeOnTheScreen()
  expect(screen.getAllByText('New')).toHaveLength(2)
  expect(await countAllRows(database)).toBe(0)
})

test('restoring brings back the events and the settings', async () => {
  await previewBackup(FIXTURE_TEXT)

  await press('Restore')
  await press('See your events')

  expect(await screen.findByText('Winter Comic Fair')).toBeOnTheScreen()
  expect(await loadSettings()).toMatchObject({ defaultCurrency: 'JPY' })
})

test('cancelling the file picker stays on the first step', async () => {
  await chooseFile(null)

  expect(screen.getByText('Bring your events back')).toBeOnTheScreen()
})

describe('an event that is already on the phone', () => {
  async function previewOlderBackup() {
    const database = await createTestDatabase()
    const { variant } = await createFullEvent(database)
    const backupTables = await dumpTables(database)
    const text = await createBackupText(database)
    await createSale(database, { variant })
    await previewBackup(text, database)
    await press('Restore')
    return { database, backupTables }
  }

  test('is replaced after a question that counts the sales at risk', async () => {
    const { database, backupTables } = await previewOlderBackup()

    expect(screen.getByText(/Winter Comic Fair has 1 more sale on this phone/)).toBeOnTheScreen()
    await press('Replace')

    expect(await screen.findByText('Restored 1 event')).toBeOnTheScreen()
    expect(await dumpTables(database)).toEqual(backupTables)
  })

  test('is kept when the question is cancelled', async () => {
    const { database } = await previewOlderBackup()

    await press('Cancel')

    expect((await dumpTables(database)).sales).toHaveLength(3)
  })

  test('is marked when it has as many sales but a newer one', async () => {
    const { database, variant } = await createOpenEvent()
    const sale = await createSale({ ...database, getNow: () => new Date(2020, 0, 1) }, { variant })
    const text = await createBackupText(database)
    await undoSale(database, sale.id)
    await createSale(database, { variant })

    await previewBackup(text, database)

    expect(screen.getByText('This phone has newer sales')).toBeOnTheScreen()
  })

  test('can be kept, with the settings, while the new events are added', async () => {
    const { database, eventId, variant } = await createOpenEvent()
    const otherEvent = await createFullEvent(database, { name: 'Spring Zine Fest' })
    const settings = { ...DEFAULT_SETTINGS, themeMode: 'dark' }
    const text = await createBackupText(database, { settings })
    await deleteEvent(database, otherEvent.eventId)
    await createSale(database, { variant })
    await previewBackup(text, database)

    await press('Restore')
    await press('Add only what is new')

    const events = await listEvents(database)
    expect(events).toHaveLength(2)
    expect(events.find(({ id }) => id === eventId).saleCount).toBe(1)
    expect(await loadSettings()).toEqual(DEFAULT_SETTINGS)
  })
})

test('a failed write changes no record or setting, and can be tried again', async () => {
  const { database } = await previewBackup(FIXTURE_TEXT)
  failNextWrite(database)

  await press('Restore')

  expect(await screen.findByText('Could not save, try again')).toBeOnTheScreen()
  expect(await countAllRows(database)).toBe(0)
  expect(await loadSettings()).toMatchObject({ defaultCurrency: null })
  await press('Restore')
  expect(await screen.findByText('Restored 2 events')).toBeOnTheScreen()
})

test('settings that cannot be stored leave the records unchanged', async () => {
  const { database } = await previewBackup(FIXTURE_TEXT)
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'))

  await press('Restore')

  expect(await screen.findByText('Could not save, try again')).toBeOnTheScreen()
  expect(await countAllRows(database)).toBe(0)
})

test('progress shows from the moment that a file is chosen', async () => {
  await chooseFile({ size: 1, readBytes: () => new Promise(() => {}) })

  expect(screen.getByRole('progressbar', { name: 'Checking the backup' })).toBeOnTheScreen()
})

test('a running restore shows its progress and keeps the screen open', async () => {
  const { database } = await previewBackup(FIXTURE_TEXT)
  const { promise: commitGate, resolve: allowCommit } = createDeferred()
  database.connection.onStatement = (sql) => sql === 'COMMIT' && commitGate

  await press('Restore')
  await press('Back')

  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toBeOnTheScreen()
  allowCommit()
  expect(await screen.findByText('Restored 2 events')).toBeOnTheScreen()
})

function createDeferred() {
  let resolve
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}

test.each([
  ['truncated', buildPickedFile(FIXTURE_TEXT.slice(0, 900)), 'This backup is incomplete'],
  ['edited', buildPickedFile(FIXTURE_TEXT.replace('Hall B', 'Hall C')), /edited or damaged/],
  ['foreign', buildPickedFile('Item,Price'), 'This is not a backup'],
  ['newer', buildPickedFile(FIXTURE_TEXT.replace('"version":1', '"version":2')), /newer version/],
  ['unreadable', { size: 1, readBytes: () => Promise.reject(new Error('EIO')) }, /Could not open/],
])('a file that is %s is refused by name', async (_, file, expectedTitle) => {
  const { database } = await chooseFile(file)

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  expect(await countAllRows(database)).toBe(0)
})

test('a file over the size limit is refused without being read', async () => {
  const readBytes = jest.fn()

  await chooseFile({ size: MAX_BACKUP_FILE_BYTES + 1, readBytes })

  expect(screen.getByText(/at most 100 MB/)).toBeOnTheScreen()
  expect(readBytes).not.toHaveBeenCalled()
})
