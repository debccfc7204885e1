// A 32-bit FNV-1a checksum of JSON values. It detects accidental changes and is not a signature.
const OFFSET_BASIS = 0x811c9dc5
const PRIME = 0x01000193

/** add(value) hashes the UTF-16 code units of JSON.stringify(value), so whitespace has no effect. */
export function createChecksum() {
  let state = OFFSET_BASIS

  function add(value) {
    const text = JSON.stringify(value)
    const { length } = text
    const { imul } = Math
    let hash = state
    for (let index = 0; index < length; index += 1)
      hash = imul(hash ^ text.charCodeAt(index), PRIME)
    state = hash
  }

  return { add, toHex: () => (state >>> 0).toString(16).padStart(8, '0') }
}
