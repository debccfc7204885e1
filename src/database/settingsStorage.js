// Settings, stored as one JSON value in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { parseOrThrow } from '../domain/schemas/fields'
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/schemas/settings'

const SETTINGS_KEY = 'settings'

/** Unreadable settings give the defaults: they must never keep the vendor from their records. */
export async function loadSettings() {
  try {
    return settingsSchema.parse(JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)) ?? {})
  } catch (error) {
    console.warn(`AsyncStorage key "${SETTINGS_KEY}" is unreadable; using the defaults`, error)
    return DEFAULT_SETTINGS
  }
}

/** Merges changes into the stored settings and returns the result. */
export async function updateStoredSettings(changes) {
  const settings = parseOrThrow(settingsSchema, { ...(await loadSettings()), ...changes })
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings))
  return settings
}

/** Removes every AsyncStorage key. AsyncStorage.clear rejects on iOS when nothing was ever stored. */
export async function clearStoredKeys() {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys())
}
