import AsyncStorage from '@react-native-async-storage/async-storage'
import { DEFAULT_SETTINGS } from '../domain/schemas/settings'
import { clearStoredKeys, loadSettings, updateStoredSettings } from './settingsStorage'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

beforeEach(clearStoredKeys)

test('a fresh install has the default settings', async () => {
  expect(await loadSettings()).toEqual(DEFAULT_SETTINGS)
})

test.each(['{', '{"themeMode":"sepia"}'])('the stored text %s gives the defaults', async (json) => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await AsyncStorage.setItem('settings', json)

  expect(await loadSettings()).toEqual(DEFAULT_SETTINGS)
  expect(warn).toHaveBeenCalled()
})

test('concurrent updates keep both changes', async () => {
  await Promise.all([
    updateStoredSettings({ themeMode: 'dark' }),
    updateStoredSettings({ confirmsEachSale: true }),
  ])

  expect(await loadSettings()).toMatchObject({ themeMode: 'dark', confirmsEachSale: true })
})

test('an update whose read fails does not overwrite the stored settings', async () => {
  await updateStoredSettings({ defaultCurrency: 'JPY' })
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'))

  await expect(updateStoredSettings({ themeMode: 'dark' })).rejects.toThrow('Read failed')

  expect(await updateStoredSettings({})).toEqual({ ...DEFAULT_SETTINGS, defaultCurrency: 'JPY' })
})

test('clearStoredKeys removes every key', async () => {
  await updateStoredSettings({ themeMode: 'dark' })
  await AsyncStorage.setItem('other', '1')

  await clearStoredKeys()

  expect(await AsyncStorage.getAllKeys()).toEqual([])
})
