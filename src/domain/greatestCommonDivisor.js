// Euclid's algorithm.

/** Returns the GCD of two non-negative integers; 0 is the identity. */
export function calculateGcd(left, right) {
  return right === 0 ? left : calculateGcd(right, left % right)
}
