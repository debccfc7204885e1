// Writes and reads the backup file, which docs/file-formats.md describes.
import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import { MAX_BACKUP_FILE_BYTES } from '../constants/limits'
import { RuleError } from '../domain/RuleError'
import { InvalidBackupError, validateBackup } from './backup/validation'

const FORMAT_NAME = 'alley-desk-backup'
const FORMAT_VERSION = 1
const MAX_MEGABYTES = MAX_BACKUP_FILE_BYTES / (1024 * 1024)
// The format name is written first and the checksum last, so both are found within this length.
const INSPECTED_LENGTH = 200

const REFUSALS = {
  tooLarge: {
    title: 'This file is too large',
    message: `A backup is at most ${MAX_MEGABYTES} MB, so this is not one that Alley Desk made.`,
  },
  foreign: {
    title: 'This is not a backup',
    message: 'Choose a .json file that Alley Desk made with “Back up”.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again.',
  },
  newer: {
    title: 'This backup is from a newer version',
    message: 'Update Alley Desk, then restore it.',
  },
}

function createDamageRefusal(cause) {
  return {
    title: 'This backup was edited or damaged',
    message: `${cause} Use the original file or another backup.`,
  }
}

function getSyntaxRefusal(text) {
  if (text.trim() === '') return REFUSALS.truncated
  if (!text.slice(0, INSPECTED_LENGTH).includes(FORMAT_NAME)) return REFUSALS.foreign
  const hasEnd = /"checksum"[^}]*\}/.test(text.slice(-INSPECTED_LENGTH))
  return hasEnd ? createDamageRefusal('Part of its text cannot be read.') : REFUSALS.truncated
}

/**
 * Returns the text of the backup of content ({ createdAt, settings, photos, events }).
 * Throws a RuleError instead of returning a file that parseBackup would refuse.
 */
export async function formatBackup(content, onProgress) {
  const { checksum } = await validateBackup(content, onProgress).catch((error) => {
    if (!(error instanceof InvalidBackupError)) throw error
    throw new RuleError(`Could not make the backup. ${error.message}`)
  })
  const text = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...content,
    checksum,
  })
  if (new TextEncoder().encode(text).length > MAX_BACKUP_FILE_BYTES) {
    throw new RuleError(
      `A backup can hold at most ${MAX_MEGABYTES} MB. Back up each event from its closeout instead.`,
    )
  }
  return text
}

/** Returns the refusal ({ title, message }) of a file of byteCount bytes, or null. */
export function getBackupSizeRefusal(byteCount) {
  return byteCount > MAX_BACKUP_FILE_BYTES ? REFUSALS.tooLarge : null
}

/** Returns { backup } for the bytes of a file, or { refusal: { title, message } }. */
export async function parseBackup(bytes, onProgress) {
  if (bytes.length > MAX_BACKUP_FILE_BYTES) return { refusal: REFUSALS.tooLarge }
  const text = legacyHookDecode(bytes)
  let content
  try {
    content = JSON.parse(text)
  } catch {
    return { refusal: getSyntaxRefusal(text) }
  }

  if (content?.format !== FORMAT_NAME) return { refusal: REFUSALS.foreign }
  if (content.version > FORMAT_VERSION) return { refusal: REFUSALS.newer }
  if (content.version !== FORMAT_VERSION) {
    return { refusal: createDamageRefusal('Its version number is missing or wrong.') }
  }

  try {
    const { backup, checksum } = await validateBackup(content, onProgress)
    if (checksum === content.checksum) return { backup }
    return { refusal: createDamageRefusal('Its records have changed since it was made.') }
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error
    return { refusal: createDamageRefusal(error.message) }
  }
}
