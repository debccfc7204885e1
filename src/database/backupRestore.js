// Writes the events of a parsed backup, replacing stored events that have the same id.
import { COLLECTION_NAMES } from '../formats/backup/schemas'
import { countBackupRecords, PHOTO_CHUNK_SIZE } from '../formats/backup/validation'
import { createChunkRunner } from '../formats/chunks'
import { INDIRECT_EVENT_CONDITIONS, listUsedPhotoIds } from './backupRepository'
import { deleteUnusedPhotos, storePhoto } from './photoRepository'
import { deleteRecord, findRecord, insertRecord, insertRecords, selectRecords } from './records'

/** Returns a Map from each photo's id in the backup to the id that it is stored under. */
async function storePhotos(database, connection, runChunks, photos) {
  const storedIds = new Map()
  async function storeChunk(chunk) {
    for (const { id, jpegBase64 } of chunk) {
      const unusedId = (await findRecord(connection, 'photos', id)) ? database.createId() : id
      storedIds.set(id, await storePhoto(connection, jpegBase64, unusedId))
    }
  }
  await runChunks(photos, storeChunk, PHOTO_CHUNK_SIZE)
  return storedIds
}

async function insertChunk(connection, table, records, { eventId, storedPhotoIds }) {
  const rows = records.map(({ lines, ...row }) => {
    if (!(table in INDIRECT_EVENT_CONDITIONS)) row.eventId = eventId
    if (row.photoId) row.photoId = storedPhotoIds.get(row.photoId)
    return row
  })
  await insertRecords(connection, table, rows)
  if (table !== 'sales') return
  const saleLines = records.flatMap(({ id, lines }) =>
    lines.map((line, lineIndex) => ({ saleId: id, lineIndex, ...line })),
  )
  await insertRecords(connection, 'saleLines', saleLines)
}

/** Restores backup.events, with the photos that they use, in one transaction. Other events stay. */
export function restoreBackup(database, { events, photos: allPhotos }, onProgress) {
  const usedPhotoIds = new Set(listUsedPhotoIds(events))
  const photos = allPhotos.filter((photo) => usedPhotoIds.has(photo.id))
  const runChunks = createChunkRunner(countBackupRecords({ events, photos }), onProgress)

  return database.write(async (connection) => {
    const storedPhotoIds = await storePhotos(database, connection, runChunks, photos)
    for (const eventData of events) {
      const eventId = eventData.event.id
      await deleteRecord(connection, 'events', eventId)
      await insertRecord(connection, 'events', eventData.event)
      for (const table of COLLECTION_NAMES) {
        await runChunks(eventData[table], (chunk) =>
          insertChunk(connection, table, chunk, { eventId, storedPhotoIds }),
        )
      }
    }
    await deleteUnusedPhotos(connection)
  })
}

/** Returns { id, name, saleCount, lastSaleAt } of each stored event. Voided sales count. */
export function listEventSaleSummaries(database) {
  return database.read((connection) =>
    selectRecords(
      connection,
      `SELECT events.id, name, COUNT(sales.id) AS saleCount, MAX(sales.at) AS lastSaleAt
       FROM events LEFT JOIN sales ON eventId = events.id GROUP BY events.id`,
    ),
  )
}
