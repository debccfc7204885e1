// The rules of a backup that span several fields or records: references, uniqueness and sums.
import { MAX_VARIANTS_PER_EVENT } from '../../constants/limits'
import { sumBy } from '../../domain/collections'
import { sumCounts } from '../../domain/denominationCounts'
import { getNameKey } from '../../domain/stock'
import { formatInteger } from '../../domain/text'

/** Adds key to keys, and returns whether it was already there. */
export function isRepeatedKey(keys, key) {
  if (keys.has(key)) return true
  keys.add(key)
  return false
}

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]))
}

function collectValues(records, field) {
  return new Set(records.map((record) => record[field]))
}

function getReferenceProblem(id, knownIds, noun) {
  return id === null || knownIds.has(id) ? null : `refers to a ${noun} that is missing`
}

function getExpectedTenderType({ cashAmount, total }) {
  if (cashAmount === total) return 'cash'
  return cashAmount === 0 ? 'other' : 'split'
}

function getSaleSumProblem(sale) {
  if (sale.total !== sumBy(sale.lines, (line) => line.lineTotal)) {
    return 'has a total that is not the sum of its items'
  }
  if (sale.costOfGoods !== sumBy(sale.lines, (line) => line.qty * line.unitCost)) {
    return 'has a cost that is not the sum of its items'
  }
  const netCash = sumCounts(sale.tenderedCounts) - sumCounts(sale.changeCounts)
  const isPaymentValid =
    netCash === sale.cashAmount + sale.tip &&
    sale.cashAmount <= sale.total &&
    sale.tenderType === getExpectedTenderType(sale) &&
    (sale.paymentLabel === null) === (sale.tenderType === 'cash')
  return isPaymentValid ? null : 'has a payment that does not add up to its total'
}

function createStockChecks({ deals, products, variants }, photoIds) {
  const dealIds = collectValues(deals, 'id')
  const productIds = collectValues(products, 'id')
  const usedDealIds = collectValues(variants, 'dealId')
  const usedProductIds = collectValues(variants, 'productId')
  const nameKeys = new Set()
  const getNameProblem = (parentId, name) =>
    isRepeatedKey(nameKeys, JSON.stringify([parentId, getNameKey(name)]))
      ? 'has the same name as another'
      : null

  return {
    deals: (deal) => (usedDealIds.has(deal.id) ? null : 'covers no items'),
    products: (product) =>
      (usedProductIds.has(product.id) ? null : 'has no variants') ??
      getReferenceProblem(product.photoId, photoIds, 'photo') ??
      getNameProblem(null, product.name),
    variants: (variant) =>
      getReferenceProblem(variant.productId, productIds, 'product') ??
      getReferenceProblem(variant.dealId, dealIds, 'deal') ??
      getReferenceProblem(variant.photoId, photoIds, 'photo') ??
      getNameProblem(variant.productId, variant.label),
  }
}

function createCashChecks({ event, floatCounts, sales, cashMovements }, getVariantProblem) {
  const denominationKeys = new Set(event.denominations.map(String))
  const openingSequence = floatCounts.find((count) => count.kind === 'opening')?.sequence
  const salesById = indexById(sales)
  const movementsById = indexById(cashMovements)
  const activeMovements = cashMovements.filter((movement) => !movement.isVoided)
  const refundedSaleIds = collectValues(activeMovements, 'saleId')
  const sequences = new Set()
  const seenRefundSaleIds = new Set()
  const seenExpenseMovementIds = new Set()

  function getDrawerProblem({ kind, sequence }, ...countMaps) {
    const isInOrder = kind === 'opening' ? sequence === openingSequence : sequence > openingSequence
    if (!isInOrder) return 'does not follow the opening count'
    if (isRepeatedKey(sequences, sequence)) return 'has the same sequence number as another record'
    const isKnown = (counts) => Object.keys(counts).every((key) => denominationKeys.has(key))
    return countMaps.every(isKnown) ? null : 'holds a bill or coin that the event does not use'
  }

  function getMissingRefundProblem({ id, voidKind, cashAmount }) {
    const needsRefund = voidKind === 'refund' && cashAmount > 0
    return needsRefund && !refundedSaleIds.has(id) ? 'refers to a refund that is missing' : null
  }

  function getRefundProblem({ kind, saleId, isVoided, inCounts, outCounts }) {
    if ((kind === 'refund') !== (saleId !== null)) return 'does not match its sale'
    if (saleId === null || isVoided) return null
    const { voidKind, cashAmount } = salesById.get(saleId)
    const isValid =
      voidKind === 'refund' &&
      sumCounts(outCounts) - sumCounts(inCounts) === cashAmount &&
      !isRepeatedKey(seenRefundSaleIds, saleId)
    return isValid ? null : 'does not match its sale'
  }

  // The amounts are not compared, because an expense paid from the drawer can be edited.
  function getExpenseLinkProblem({ cashMovementId }) {
    if (cashMovementId === null) return null
    const { kind, isVoided } = movementsById.get(cashMovementId)
    const isValid =
      kind === 'out' && !isVoided && !isRepeatedKey(seenExpenseMovementIds, cashMovementId)
    return isValid ? null : 'does not match its cash movement'
  }

  return {
    floatCounts: (count) => getDrawerProblem(count, count.counts),
    sales: (sale) =>
      getDrawerProblem(sale, sale.tenderedCounts, sale.changeCounts) ??
      sale.lines.map(getVariantProblem).find(Boolean) ??
      getSaleSumProblem(sale) ??
      getMissingRefundProblem(sale),
    cashMovements: (movement) =>
      getDrawerProblem(movement, movement.inCounts, movement.outCounts) ??
      getReferenceProblem(movement.saleId, salesById, 'sale') ??
      getRefundProblem(movement),
    expenses: (expense) =>
      getReferenceProblem(expense.cashMovementId, movementsById, 'cash movement') ??
      getExpenseLinkProblem(expense),
  }
}

/**
 * Returns, by collection name, a function that gives a record's problem as a verb phrase, or null.
 * Call each once per record. References resolve only within eventData and photoIds.
 */
export function createRecordChecks(eventData, photoIds) {
  const variantIds = collectValues(eventData.variants, 'id')
  const getVariantProblem = ({ variantId }) => getReferenceProblem(variantId, variantIds, 'variant')
  return {
    ...createStockChecks(eventData, photoIds),
    ...createCashChecks(eventData, getVariantProblem),
    writeOffs: getVariantProblem,
    queueItems: getVariantProblem,
  }
}

/** Returns the problem of the event as a whole as a verb phrase, or null. */
export function getEventProblem({ event, variants, floatCounts }) {
  if (variants.length > MAX_VARIANTS_PER_EVENT) {
    return `has more than ${formatInteger(MAX_VARIANTS_PER_EVENT)} variants`
  }
  const unclosedStatus = floatCounts.length > 0 ? 'open' : 'planning'
  const expectedStatus = event.closedAt === null ? unclosedStatus : 'closed'
  return event.status === expectedStatus ? null : 'has a status that does not match its records'
}
