// Ordered schema migrations, tracked in PRAGMA user_version.
import { CREATE_TABLES_SQL } from './migrations/001-createTables'

// Append only: the entry at index N upgrades version N to N + 1.
const MIGRATIONS = [CREATE_TABLES_SQL]

export const SCHEMA_VERSION = MIGRATIONS.length

export class NewerDatabaseError extends Error {
  constructor(version) {
    super(`Database user_version ${version} is above SCHEMA_VERSION ${SCHEMA_VERSION}`)
    this.name = 'NewerDatabaseError'
  }
}

/** Returns the stored schema version. Throws NewerDatabaseError if this build does not know it. */
export async function readSchemaVersion(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version')
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version)
  return version
}

/** Upgrades the schema from fromVersion. The caller provides the transaction. */
export async function applyMigrations(connection, fromVersion) {
  for (const sql of MIGRATIONS.slice(fromVersion)) await connection.execAsync(sql)
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`)
}
