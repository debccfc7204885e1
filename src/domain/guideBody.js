// Parses a plate's plain-text body into blocks.
const LIST_MARKERS = [
  { type: 'bulletList', pattern: /^- / },
  { type: 'numberedList', pattern: /^\d+\. / },
]

/**
 * Returns blocks in reading order: { type: 'paragraph', text }, { type: 'bulletList', items } or
 * { type: 'numberedList', items }. Blank lines separate blocks; items are strings with no marker.
 */
export function parsePlateBody(body) {
  return body.split('\n\n').map((text) => {
    const lines = text.split('\n')
    const marker = LIST_MARKERS.find(({ pattern }) => lines.every((line) => pattern.test(line)))
    return marker
      ? { type: marker.type, items: lines.map((line) => line.replace(marker.pattern, '')) }
      : { type: 'paragraph', text }
  })
}
