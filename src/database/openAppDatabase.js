// Opens, configures and migrates the app's one database.
import { createDatabase } from './createDatabase'
import { applyMigrations, readSchemaVersion, SCHEMA_VERSION } from './migrate'

// synchronous and fullfsync make a committed sale survive a dead battery.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
`

async function configureConnection(connection) {
  await connection.execAsync(CONNECTION_PRAGMAS)
  const { foreign_keys: foreignKeys } = await connection.getFirstAsync('PRAGMA foreign_keys')
  if (foreignKeys !== 1) throw new Error(`PRAGMA foreign_keys is ${foreignKeys}, expected 1`)
}

/** On failure the connection is closed and the file is left as it was, so the caller can retry. */
export async function openAppDatabase({ openDatabase, createId, getNow = () => new Date() }) {
  const database = createDatabase({ connection: await openDatabase(), createId, getNow })
  try {
    // The version is read first because setting journal_mode would modify a newer app's file.
    const version = await database.read(readSchemaVersion)
    await database.read(configureConnection)
    if (version < SCHEMA_VERSION) {
      await database.write((connection) => applyMigrations(connection, version))
    }
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}
