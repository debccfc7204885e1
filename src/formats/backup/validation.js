// Validates the content of a backup and calculates its checksum, in chunks.
import { sumBy } from '../../domain/collections'
import { formatInteger } from '../../domain/text'
import { createChunkRunner } from '../chunks'
import { createChecksum } from './checksum'
import { createRecordChecks, getEventProblem, isRepeatedKey } from './recordChecks'
import {
  COLLECTION_NAMES,
  EVENT_COLLECTIONS,
  eventRecordSchema,
  outlineSchema,
  photoSchema,
} from './schemas'

/** A photo is about as long as 25 sales. */
export const PHOTO_CHUNK_SIZE = 10

export class InvalidBackupError extends Error {
  /** @param {string} message A sentence for the vendor that names the record and its problem. */
  constructor(message) {
    super(message)
    this.name = 'InvalidBackupError'
  }
}

export function countBackupRecords({ photos, events }) {
  const countEventRecords = (eventData) => sumBy(COLLECTION_NAMES, (name) => eventData[name].length)
  return photos.length + sumBy(events, countEventRecords)
}

function assertNoProblem(problem, getSubject) {
  if (!problem) return
  const sentence = `${getSubject()} ${problem}.`
  throw new InvalidBackupError(sentence[0].toUpperCase() + sentence.slice(1))
}

function describeIssue({ path }) {
  return path.length > 0 ? `has a missing or wrong “${path.join('.')}”` : 'is not valid'
}

function parseValue(schema, value, getSubject) {
  const { data, error } = schema.safeParse(value)
  assertNoProblem(error && describeIssue(error.issues[0]), getSubject)
  return data
}

function createRecordParser(runChunks, checksum) {
  const idsBySchema = new Map()

  function parseRecord(schema, value, getSubject) {
    const record = parseValue(schema, value, getSubject)
    if (!idsBySchema.has(schema)) idsBySchema.set(schema, new Set())
    const isRepeated = isRepeatedKey(idsBySchema.get(schema), record.id)
    assertNoProblem(isRepeated && 'is in the backup twice', getSubject)
    checksum.add(value)
    return record
  }

  async function parseRecords(schema, values, describeRecord, chunkSize) {
    const records = []
    const getSubject = () => describeRecord(records.length)
    const parseChunk = (chunk) =>
      chunk.forEach((value) => records.push(parseRecord(schema, value, getSubject)))
    await runChunks(values, parseChunk, chunkSize)
    return records
  }

  return { parseRecord, parseRecords }
}

function createRecordDescriber(event, collectionName) {
  const { noun } = EVENT_COLLECTIONS[collectionName]
  return (index) => `${noun} ${formatInteger(index + 1)} of “${event.name}”`
}

async function parseEventData({ parseRecord, parseRecords }, values, eventIndex) {
  const event = parseRecord(eventRecordSchema, values.event, () => `event ${eventIndex + 1}`)
  const eventData = { event }
  for (const [name, { schema }] of Object.entries(EVENT_COLLECTIONS)) {
    eventData[name] = await parseRecords(schema, values[name], createRecordDescriber(event, name))
  }
  return eventData
}

async function checkEventData(runChunks, eventData, photoIds) {
  assertNoProblem(getEventProblem(eventData), () => `“${eventData.event.name}”`)
  const checks = createRecordChecks(eventData, photoIds)
  for (const name of COLLECTION_NAMES) {
    const describeRecord = createRecordDescriber(eventData.event, name)
    await runChunks(eventData[name], (chunk, startIndex) =>
      chunk.forEach((record, index) =>
        assertNoProblem(checks[name](record), () => describeRecord(startIndex + index)),
      ),
    )
  }
}

/**
 * Returns { backup, checksum } for content ({ createdAt, settings, photos, events }), where backup
 * holds the parsed records. Throws an InvalidBackupError for the first problem.
 */
export async function validateBackup(content, onProgress) {
  const outline = parseValue(outlineSchema, content, () => 'the file')
  // An event's records take two passes, and photos one.
  const stepCount = 2 * countBackupRecords(outline) - outline.photos.length
  const runChunks = createChunkRunner(stepCount, onProgress)
  const checksum = createChecksum()
  checksum.add([content.createdAt, content.settings])

  const parser = createRecordParser(runChunks, checksum)
  const describePhoto = (index) => `photo ${formatInteger(index + 1)}`
  const photos = await parser.parseRecords(
    photoSchema,
    outline.photos,
    describePhoto,
    PHOTO_CHUNK_SIZE,
  )
  const photoIds = new Set(photos.map((photo) => photo.id))
  const events = []
  for (const [eventIndex, values] of content.events.entries()) {
    const eventData = await parseEventData(parser, values, eventIndex)
    await checkEventData(runChunks, eventData, photoIds)
    events.push(eventData)
  }
  return { backup: { ...outline, photos, events }, checksum: checksum.toHex() }
}
