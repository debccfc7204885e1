// Removes every record and leaves an empty, usable database.
import { applyMigrations } from './migrate'
import { TABLE_NAMES } from './records'

export async function eraseDatabase(database) {
  await database.write(async (connection) => {
    for (const table of [...TABLE_NAMES].reverse())
      await connection.execAsync(`DROP TABLE ${table}`)
    await applyMigrations(connection, 0)
  })
  await database.compact()
}
