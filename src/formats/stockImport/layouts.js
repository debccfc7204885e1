// Recognises the program that wrote a file, and holds the conventions of each.
import { listMappedColumns } from './columnMapping'
import { OPTION_KEY_GROUPS, toHeaderKey } from './headerNames'

// A layout applies when the header has every key of one of its signatures.
const LAYOUTS = [
  // The app's own export, whose names are taken exactly as they are.
  { signatures: [['product', 'variant', 'openingquantity']], hasExactNames: true },
  // Square
  {
    signatures: [['referencehandle'], ['token'], ['itemname', 'variationname']],
    isShopExport: true,
    loneVariantLabel: 'regular',
  },
  // Shopify
  {
    signatures: [['handle'], ['urlhandle'], ['option1value']],
    isShopExport: true,
    loneVariantLabel: 'default title',
  },
  // Etsy
  { signatures: [['title', 'currencycode']], isShopExport: true, hasHtmlEntities: true },
]

function findOptionColumns(keys, columnMapping) {
  const { variantLabel: firstIndex } = columnMapping
  const group = OPTION_KEY_GROUPS.find((groupKeys) => groupKeys.includes(keys[firstIndex])) ?? []
  const mappedColumns = listMappedColumns(columnMapping)
  const otherIndexes = group
    .map((key) => keys.indexOf(key))
    .filter((index) => index !== -1 && !mappedColumns.includes(index))
  return [firstIndex, ...otherIndexes]
}

/** Returns the conventions of the file, and the indexes of its columns beyond the six fields. */
export function detectLayout(headers, columnMapping) {
  const keys = headers.map(toHeaderKey)
  const findColumn = (...names) => keys.findIndex((key) => names.includes(key))
  const layout = LAYOUTS.find(({ signatures }) =>
    signatures.some((signature) => signature.every((key) => keys.includes(key))),
  )
  return {
    ...layout,
    optionColumns: findOptionColumns(keys, columnMapping),
    handleColumn: findColumn('handle', 'urlhandle'),
    archivedColumn: findColumn('archived'),
    statusColumn: findColumn('status'),
    currencyColumn: findColumn('currency', 'currencycode'),
  }
}
