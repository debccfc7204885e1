// An operation that a product rule refuses.

export class RuleError extends Error {
  /**
   * @param {string} message Shown to the vendor unchanged.
   * @param {string} [fieldPath] The form field that the message belongs under, e.g. 'variants.0.price'.
   */
  constructor(message, fieldPath) {
    super(message)
    this.name = 'RuleError'
    this.fieldPath = fieldPath
  }
}

/** Returns what the vendor is told about a failed write. */
export function describeWriteError(error) {
  return error instanceof RuleError ? error.message : 'Could not save, try again'
}
