// A template tag that escapes every value, so that user text cannot become HTML.
import { escape } from 'html-escaper'

class Markup {
  constructor(source) {
    this.source = source
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source
  if (Array.isArray(value)) return value.map(renderValue).join('')
  return value === null || value === false ? '' : escape(String(value))
}

/** Returns { source }. Nested results and arrays are kept as HTML; null and false render nothing. */
export function markup(strings, ...values) {
  const parts = values.map((value, index) => renderValue(value) + strings[index + 1])
  return new Markup(strings[0] + parts.join(''))
}
