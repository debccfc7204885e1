// The part of expo-sqlite's asynchronous API that the app uses, on a real SQLite in WebAssembly.
import { Database } from 'node-sqlite3-wasm'

const STRING_LITERAL_OR_PLACEHOLDER = /'[^']*'|\?(\d*)/g

/** Rewrites sql so that each number parameter is a REAL. This binding would make it an INTEGER. */
function convertNumbersToReal(sql, parameters = []) {
  let parameterCount = 0
  return sql.replace(STRING_LITERAL_OR_PLACEHOLDER, (match, digits) => {
    if (digits === undefined) return match
    const position = digits === '' ? parameterCount + 1 : Number(digits)
    parameterCount = Math.max(parameterCount, position)
    const isNumber = ['number', 'boolean'].includes(typeof parameters[position - 1])
    return isNumber ? `(${match} + 0.0)` : match
  })
}

/**
 * Opens filePath, or an in-memory database. Assign connection.onStatement to observe each SQL
 * statement before it runs; an exception from it fails that statement. On iOS, expo-sqlite binds
 * every number as REAL, and on Android whole numbers as INTEGER; `platform` selects which.
 */
export function createTestConnection(filePath = ':memory:', { platform = 'android' } = {}) {
  const sqlite = new Database(filePath)
  // A phone starts with foreign keys off, so the app's own pragma must be what enables them.
  sqlite.exec('PRAGMA foreign_keys = OFF')
  // This build has no shared memory, which WAL needs unless the lock is exclusive.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE')

  function wrapMethod(methodName) {
    return async (sql, parameters) => {
      await connection.onStatement?.(sql)
      const boundSql = platform === 'ios' ? convertNumbersToReal(sql, parameters) : sql
      return sqlite[methodName](boundSql, parameters)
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
