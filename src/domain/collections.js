// List operations that Hermes has no built-in for.

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0)
}

/** Returns a Map from key to items, with keys in order of first appearance. */
export function groupBy(items, getKey) {
  const groups = new Map()
  for (const item of items) {
    const key = getKey(item)
    if (groups.has(key)) groups.get(key).push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** Returns an object with the sum of each named field over items. */
export function sumFields(items, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, sumBy(items, (item) => item[name])]))
}
