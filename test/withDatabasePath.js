// A temporary database file, for tests that close the database and open it again.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Runs task(filePath) in a new directory, then removes the directory. */
export async function withDatabasePath(task) {
  const directory = mkdtempSync(join(tmpdir(), 'alley-desk-'))
  try {
    return await task(join(directory, 'test.db'))
  } finally {
    rmSync(directory, { recursive: true })
  }
}
