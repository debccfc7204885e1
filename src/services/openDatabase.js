// Opens the app's SQLite file.
import { openDatabaseAsync } from 'expo-sqlite'

const DATABASE_FILE_NAME = 'alley-desk.db'

/** Returns the raw expo-sqlite connection; the caller sets its pragmas and runs the migrations. */
export function openDatabase() {
  return openDatabaseAsync(DATABASE_FILE_NAME)
}
