// Integer helpers shared by the change algorithms.

/** Returns the greatest common divisor of two non-negative integers; 0 is the identity. */
export function calculateGcd(left, right) {
  return right === 0 ? left : calculateGcd(right, left % right)
}

/** Returns the smallest multiple of step that is not below value. */
export function roundUp(value, step) {
  return Math.ceil(value / step) * step
}

/** Returns a sorted copy of numbers. */
export function sortAscending(numbers) {
  return [...numbers].sort((left, right) => left - right)
}
