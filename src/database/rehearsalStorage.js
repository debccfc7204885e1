// The running rehearsal, stored as one JSON value in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'
import { EVENT_STATUSES } from '../constants/records'
import { idSchema } from '../domain/schemas/fields'

const REHEARSAL_KEY = 'rehearsal'

const rehearsalSchema = z
  .object({ eventId: idSchema, eventStatus: z.enum(EVENT_STATUSES), lastUsedAt: z.number() })
  .nullable()

/** Returns the stored rehearsal or null. An unreadable value gives null, so that sales are saved. */
export async function loadRehearsal() {
  try {
    return rehearsalSchema.parse(JSON.parse(await AsyncStorage.getItem(REHEARSAL_KEY)))
  } catch (error) {
    console.warn(`AsyncStorage key "${REHEARSAL_KEY}" is unreadable; Rehearsal is off`, error)
    return null
  }
}

/** Stores rehearsal, which is null when Rehearsal is off. */
export function storeRehearsal(rehearsal) {
  return AsyncStorage.setItem(REHEARSAL_KEY, JSON.stringify(rehearsal))
}
