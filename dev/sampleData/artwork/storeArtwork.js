// Renders the sample artwork and stores it as photos. It needs a browser canvas.
import { storePhoto } from '../../../src/database/photoRepository'
import { KOI_POND, MOTH_GARDEN } from './prints'
import { renderThumbnail } from './shapes'
import { FROG_WIZARD, GHOST_BOBA, SLEEPY_CAT } from './stickers'

const SHAPES_BY_TITLE = {
  'Moth Garden': MOTH_GARDEN,
  'Koi Pond': KOI_POND,
  'Frog Wizard': FROG_WIZARD,
  'Sleepy Cat': SLEEPY_CAT,
  'Ghost Boba': GHOST_BOBA,
}

/** Returns a Map from title, which is a product name or a variant label, to photo id. */
export function storeArtwork(database) {
  return database.write(async (connection) => {
    const photoIdsByTitle = new Map()
    for (const [title, shapes] of Object.entries(SHAPES_BY_TITLE)) {
      const photoId = await storePhoto(connection, renderThumbnail(shapes), database.createId())
      photoIdsByTitle.set(title, photoId)
    }
    return photoIdsByTitle
  })
}
