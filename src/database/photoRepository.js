// Photo thumbnails. A photo is immutable and stored once, however many events use it.
import { findRecord, insertRecord, selectRecord } from './records'

/** Returns the base64 JPEG, or null. Stock queries return only photoId, so that they stay small. */
export async function getPhoto(database, photoId) {
  const photo = await database.read((connection) => findRecord(connection, 'photos', photoId))
  return photo?.jpegBase64 ?? null
}

/** Returns the id of the photo with this content, inserting it as newId when there is none. */
export async function storePhoto(connection, jpegBase64, newId) {
  const photo = await selectRecord(
    connection,
    'SELECT id FROM photos WHERE length(jpegBase64) = length(?1) AND jpegBase64 = ?1',
    [jpegBase64],
  )
  if (photo) return photo.id
  await insertRecord(connection, 'photos', { id: newId, jpegBase64 })
  return newId
}

export async function deleteUnusedPhotos(connection) {
  await connection.runAsync(`
    DELETE FROM photos
    WHERE NOT EXISTS (SELECT 1 FROM products WHERE photoId = photos.id)
      AND NOT EXISTS (SELECT 1 FROM variants WHERE photoId = photos.id)`)
}
