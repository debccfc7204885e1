// Settings, stored as one JSON value in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { parseOrThrow } from '../domain/schemas/fields'
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/schemas/settings'

const SETTINGS_KEY = 'settings'

let updateTail = Promise.resolve()

function fallBackToDefaults(error) {
  console.warn(`AsyncStorage key "${SETTINGS_KEY}" is unreadable; using the defaults`, error)
  return DEFAULT_SETTINGS
}

function parseSettings(json) {
  try {
    return settingsSchema.parse(JSON.parse(json) ?? {})
  } catch (error) {
    return fallBackToDefaults(error)
  }
}

/** Unreadable settings give the defaults: they must never keep the vendor from their records. */
export function loadSettings() {
  return AsyncStorage.getItem(SETTINGS_KEY).then(parseSettings, fallBackToDefaults)
}

// A failed read rejects here, because merging into the defaults would overwrite the stored values.
async function mergeSettings(changes) {
  const storedSettings = parseSettings(await AsyncStorage.getItem(SETTINGS_KEY))
  const settings = parseOrThrow(settingsSchema, { ...storedSettings, ...changes })
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings))
  return settings
}

/** Merges changes into the stored settings, after any earlier update, and returns the result. */
export function updateStoredSettings(changes) {
  const result = updateTail.then(() => mergeSettings(changes))
  updateTail = Promise.allSettled([result])
  return result
}

/** Removes every AsyncStorage key. AsyncStorage.clear rejects on iOS when nothing was ever stored. */
export async function clearStoredKeys() {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys())
}
