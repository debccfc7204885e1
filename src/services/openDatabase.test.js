import { openDatabaseAsync } from 'expo-sqlite'
import { openDatabase } from './openDatabase'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

// With another file name, an update would start every user on an empty database.
test('opens alley-desk.db', async () => {
  await openDatabase()

  expect(openDatabaseAsync).toHaveBeenCalledWith('alley-desk.db')
})
