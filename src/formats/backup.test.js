import backupFixture from '../../test/fixtures/version1/backup.json'
import { MAX_BACKUP_FILE_BYTES } from '../constants/limits'
import { formatBackup, parseBackup } from './backup'

jest.mock('../constants/limits', () => ({
  ...jest.requireActual('../constants/limits'),
  MAX_BACKUP_FILE_BYTES: 1024 * 1024,
}))

const TEXT = JSON.stringify(backupFixture)

async function getRefusalText(content) {
  const { refusal } = await parseBackup(Buffer.from(content))
  return `${refusal.title}. ${refusal.message}`
}

/** Returns the fixture's text after edit(firstEvent, file) has changed a copy of it. */
function editFixture(edit) {
  const file = JSON.parse(TEXT)
  edit(file.events[0], file)
  return JSON.stringify(file)
}

function buildContent(editEvent) {
  const { format, version, checksum, ...content } = JSON.parse(editFixture(editEvent))
  return content
}

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['tabs and CRLF', `${JSON.stringify(backupFixture, null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['escaped characters', TEXT.replace('東', '\\u6771')],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
])('a backup saved again with %s is read', async (_, content) => {
  const { backup } = await parseBackup(Buffer.from(content))

  expect(backup.events).toEqual(backupFixture.events)
})

test('a backup cut at any length is called incomplete', async () => {
  const bytes = Buffer.from(TEXT)
  const lengths = [0, 30, 200, bytes.length >> 1, bytes.length - 12, bytes.length - 1]

  for (const length of lengths) {
    expect(await getRefusalText(bytes.subarray(0, length))).toContain('is incomplete')
  }
})

test.each([
  ['a CSV file', 'Item,Price\nFox,3', 'not a backup'],
  ['an image', Buffer.from('ffd8ffe000104a464946', 'hex'), 'not a backup'],
  ['the JSON of another app', '{"version":1,"events":[]}', 'not a backup'],
  ['JSON null', 'null', 'not a backup'],
  ['a newer version', editFixture((_, file) => (file.version = 2)), 'newer version'],
  ['no version', editFixture((_, file) => delete file.version), 'version number'],
  ['broken syntax', TEXT.replace('"sales":[', '"sales":'), 'text cannot be read'],
  ['a file over the limit', Buffer.alloc(MAX_BACKUP_FILE_BYTES + 1), 'at most 1 MB'],
])('%s is refused with its cause', async (_, content, expectedText) => {
  expect(await getRefusalText(content)).toContain(expectedText)
})

describe('an edited backup names the record and the cause', () => {
  const getOtherVariant = (file) => file.events[1].variants[0]
  const addCopy = (records, fields) => records.push({ ...records[0], id: 'copy', ...fields })

  test.each([
    ['wrong “events.0.sales”', (data) => delete data.sales],
    ['wrong “settings.themeMode”', (_, file) => (file.settings.themeMode = 'sepia')],
    ['Event 1 has a missing or wrong “endDate”', ({ event }) => (event.endDate = '2026-01-01')],
    ['status that does not match', ({ event }) => (event.status = 'open')],
    ['Variant 1 of “Winter Comic Fair” has', ({ variants }) => (variants[0].price = -1)],
    ['Sale 2 of “Winter Comic Fair” is not valid', ({ sales }) => (sales[1] = null)],
    ['Sale 1 of “Winter Comic Fair” is not valid', ({ sales }) => (sales[0].eventId = 'other')],
    ['wrong “lines”', ({ sales }) => (sales[0].lines = [])],
    ['wrong “localTime”', ({ sales }) => (sales[0].localTime = '25:00')],
    ['Event 3 is in the backup twice', (data, file) => file.events.push(data)],
    ['is in the backup twice', ({ variants }, file) => (getOtherVariant(file).id = variants[0].id)],
    ['same name', ({ variants }) => addCopy(variants, { label: 'a5 print' })],
    ['same sequence number', ({ sales }) => addCopy(sales)],
    ['does not follow the opening count', ({ floatCounts }) => floatCounts.shift()],
    ['has no variants', ({ products }) => addCopy(products, { name: 'Pin' })],
    ['covers no items', ({ deals }) => addCopy(deals)],
    ['photo that is missing', (_, file) => (file.photos = [])],
    ['deal that is missing', ({ deals }, file) => (getOtherVariant(file).dealId = deals[0].id)],
    ['product that is missing', ({ variants }) => addCopy(variants, { productId: 'other' })],
    [
      'variant that is',
      ({ sales }, file) => (sales[0].lines[0].variantId = getOtherVariant(file).id),
    ],
    ['Write-off 1', ({ writeOffs }, file) => (writeOffs[0].variantId = getOtherVariant(file).id)],
    ['Queue item 1', ({ queueItems }) => (queueItems[0].variantId = 'other')],
    ['sale that is missing', ({ sales }) => sales.splice(1, 1)],
    ['refund that is missing', ({ cashMovements }) => cashMovements.shift()],
    ['cash movement that is missing', ({ cashMovements }) => cashMovements.pop()],
    ['does not match its sale', ({ cashMovements }) => (cashMovements[0].outCounts = { 100: 1 })],
    ['does not match its cash movement', ({ cashMovements }) => (cashMovements[1].isVoided = true)],
    ['total that is not the sum', ({ sales }) => (sales[0].total = 1)],
    ['cost that is not the sum', ({ sales }) => (sales[0].costOfGoods = 1)],
    ['payment that does not add up', ({ sales }) => (sales[0].changeCounts = {})],
    ['bill or coin that the event', ({ floatCounts }) => (floatCounts[0].counts = { 7: 1 })],
  ])('%s', async (expectedText, edit) => {
    expect(await getRefusalText(editFixture(edit))).toContain(expectedText)
  })

  test.each([
    ['an amount', ({ expenses }) => (expenses[1].amount += 1)],
    ['a name', ({ event }) => (event.name = 'Summer Comic Fair')],
    ['a setting', (_, file) => (file.settings.themeMode = 'light')],
    ['a photo', (_, file) => (file.photos[0].jpegBase64 += 'AAAA')],
    ['a removed sale', ({ sales }) => sales.pop()],
    ['a removed event', (_, file) => file.events.pop()],
  ])('the checksum finds %s that breaks no rule', async (_, edit) => {
    expect(await getRefusalText(editFixture(edit))).toContain('changed since it was made')
  })
})

test('a backup that would be over the size limit is not written', async () => {
  const content = buildContent((_, file) => {
    file.photos[0].jpegBase64 = 'A'.repeat(MAX_BACKUP_FILE_BYTES)
  })

  await expect(formatBackup(content)).rejects.toThrow('at most 1 MB')
})

test('a long backup reports rising progress', async () => {
  const content = buildContent(({ expenses }) => {
    for (let index = 0; index < 1000; index += 1) expenses.push({ ...expenses[1], id: `e${index}` })
  })
  const ratios = []

  await parseBackup(Buffer.from(await formatBackup(content)), (ratio) => ratios.push(ratio))

  expect(ratios).toEqual([...ratios].sort((left, right) => left - right))
  expect(ratios[0]).toBeLessThan(0.2)
  expect(ratios.at(-1)).toBeCloseTo(1, 1)
})
