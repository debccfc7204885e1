// The part of expo-sqlite's asynchronous API that the app uses, on a real SQLite in WebAssembly.
import { Database } from 'node-sqlite3-wasm'

/**
 * Opens filePath, or an in-memory database. Assign connection.onStatement to observe each SQL
 * statement before it runs; an exception from it fails that statement.
 */
export function createTestConnection(filePath = ':memory:') {
  const sqlite = new Database(filePath)
  // A phone starts with foreign keys off, so the app's own pragma must be what enables them.
  sqlite.exec('PRAGMA foreign_keys = OFF')
  // This build has no shared memory, which WAL needs unless the lock is exclusive.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE')

  function wrapMethod(methodName) {
    return async (sql, parameters) => {
      await connection.onStatement?.(sql)
      return sqlite[methodName](sql, parameters)
    }
  }

  const connection = {
    onStatement: null,
    execAsync: wrapMethod('exec'),
    runAsync: wrapMethod('run'),
    getAllAsync: wrapMethod('all'),
    getFirstAsync: wrapMethod('get'),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => sqlite.close(),
  }
  return connection
}
