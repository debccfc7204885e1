// A seeded random number generator, so that sample data and benchmarks repeat exactly.
const MODULUS = 2_147_483_647
const MULTIPLIER = 48_271

/** Returns a function that gives numbers in [0, 1). seed is a positive integer. */
export function createRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS
  return function getRandom() {
    state = (state * MULTIPLIER) % MODULUS
    return state / MODULUS
  }
}

export function pickRandom(getRandom, items) {
  return items[Math.floor(getRandom() * items.length)]
}
