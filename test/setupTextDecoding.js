// Loads @exodus/bytes as a phone does, with no global Buffer. Where it finds Buffer it relies on
// the global TextDecoder for every encoding, and the one that Expo installs reads UTF-8 only.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis
  globalThis.Buffer = undefined
  try {
    return jest.requireActual('@exodus/bytes/encoding.js')
  } finally {
    globalThis.Buffer = Buffer
  }
})
