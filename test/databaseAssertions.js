// Compares a database's content before and after a write.

/** Returns the schema version, the schema and every row of every table. */
export function dumpDatabase(database) {
  return database.read(async (connection) => {
    const schema = await connection.getAllAsync(
      'SELECT type, name, sql FROM sqlite_schema ORDER BY name',
    )
    const tables = {}
    for (const { name } of schema.filter((entry) => entry.type === 'table')) {
      tables[name] = await connection.getAllAsync(`SELECT * FROM ${name}`)
    }
    return { ...(await connection.getFirstAsync('PRAGMA user_version')), schema, tables }
  })
}

/** Expects write() to reject with a RuleError whose message holds `message`, and to change nothing. */
export async function expectRefusal(database, write, message) {
  const dumpBefore = await dumpDatabase(database)
  await expect(write()).rejects.toMatchObject({
    name: 'RuleError',
    message: expect.stringContaining(message),
  })
  expect(await dumpDatabase(database)).toEqual(dumpBefore)
}
