// Read access to the bundled guide plates.
import bundledPlates from '../../assets/guide/plates.json'
import { RELATED_PLATE_IDS } from '../constants/guide'

/** Every plate, in id order. */
export const GUIDE_PLATES = bundledPlates

/** Returns the plate with the numeric id, or null when there is none. */
export function getPlate(id) {
  return GUIDE_PLATES.find((plate) => plate.id === id) ?? null
}

/** Returns the three plates to read after plate id, or [] when id is unknown. */
export function getRelatedPlates(id) {
  return (RELATED_PLATE_IDS[id] ?? []).map(getPlate)
}
