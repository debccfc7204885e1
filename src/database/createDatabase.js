// Wraps one SQLite connection with a serial queue, transactions and change notifications.

/**
 * Returns the database object that every repository function takes.
 * Native calls have no order and share one transaction scope, so all of them go through the queue.
 */
export function createDatabase({ connection, createId, getNow }) {
  const listeners = new Set()
  let queueTail = Promise.resolve()
  let revision = 0

  function enqueue(task) {
    const result = queueTail.then(() => task(connection))
    // The caller receives the rejection through `result`; the queue only needs to continue.
    queueTail = Promise.allSettled([result])
    return result
  }

  async function runTransaction(task) {
    await connection.execAsync('BEGIN IMMEDIATE')
    try {
      const value = await task(connection)
      await connection.execAsync('COMMIT')
      return value
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as SQLITE_FULL.
      if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK')
      throw error
    }
  }

  /**
   * Runs task(connection, change) in one transaction, then passes `change` to the listeners.
   * A task that affects only sales sets change.soldVariantIds, so that listeners can reload less.
   */
  async function write(task) {
    const change = {}
    const value = await enqueue(() => runTransaction(() => task(connection, change)))
    revision += 1
    listeners.forEach((listener) => listener(change))
    return value
  }

  function subscribe(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return {
    createId,
    getNow,
    read: enqueue,
    write,
    subscribe,
    getRevision: () => revision,
    /** Removes deleted content from the database file and its write-ahead log. */
    compact: () => enqueue(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueue(() => connection.closeAsync()),
  }
}
