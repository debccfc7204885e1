// Sorts the result of parsing a stock file into the groups that the preview shows.
import { MAX_VARIANTS_PER_EVENT } from '../../constants/limits'
import { partitionStockRows } from '../../domain/stock'
import { formatCount, formatInteger } from '../../domain/text'

function getLimitMessage(variantCount) {
  if (variantCount <= MAX_VARIANTS_PER_EVENT) return null
  const limitText = formatInteger(MAX_VARIANTS_PER_EVENT)
  const excessText = formatCount(variantCount - MAX_VARIANTS_PER_EVENT, 'row')
  return `An event can hold at most ${limitText} variants. Remove ${excessText} and try again.`
}

function describeSkippedRows(existingCount, errorCount) {
  const parts = [
    existingCount > 0 && `${formatInteger(existingCount)} already here`,
    errorCount > 0 &&
      `${formatInteger(errorCount)} with ${errorCount === 1 ? 'a problem' : 'problems'}`,
  ].filter(Boolean)
  return parts.length > 0 ? `Left out: ${parts.join(', ')}` : 'No problems found'
}

/** Returns { newRows, groups, fileWarnings, summary, limitMessage }. Empty groups are omitted. */
export function buildStockPreview({ rows, errors, warnings }, variants) {
  const { newRows, existingRows } = partitionStockRows(rows, variants)
  const groups = [
    { label: 'New', items: newRows },
    {
      label: 'Problems',
      items: errors,
      issueHue: 'red',
      hint: 'These rows are left out. Fix them and import again: nothing is added twice.',
    },
    {
      label: 'Already here',
      items: existingRows,
      hint: 'These are in Stock already. Their prices and quantities there do not change.',
    },
    {
      label: 'Notes',
      items: warnings.filter((warning) => warning.rowNumber !== null),
      issueHue: 'amber',
    },
  ]
  return {
    newRows,
    groups: groups.filter((group) => group.items.length > 0),
    fileWarnings: warnings.filter((warning) => warning.rowNumber === null),
    summary: describeSkippedRows(existingRows.length, errors.length),
    limitMessage: getLimitMessage(variants.length + newRows.length),
  }
}
