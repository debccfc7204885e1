// The variants of the product form: which exist, which are expanded, and how they are changed.
import { useState } from 'react'
import { useFieldArray } from 'react-hook-form'

import { useDialog } from '../../../context/DialogContext'
import { useServices } from '../../../context/ServicesContext'
import { describeDeletedWriteOffs } from '../stockText'
import { buildVariantValues } from './productValues'

/**
 * Each of the returned `variants` is a useFieldArray field with index, isExpanded and isStored.
 * scrollTargetId is the variant to scroll to once it has been laid out.
 */
export function useVariantList({ form, storedVariants = [], initialVariantId }) {
  const { createId } = useServices()
  const { confirm } = useDialog()
  const { fields, insert, remove } = useFieldArray({ control: form.control, name: 'variants' })
  const [expandedIds, setExpandedIds] = useState([initialVariantId])
  const [scrollTargetId, setScrollTargetId] = useState(initialVariantId)
  const storedVariantsById = new Map(storedVariants.map((variant) => [variant.id, variant]))

  function expandVariants(variants) {
    setExpandedIds(variants.map(({ variantId }) => variantId))
    setScrollTargetId(variants[0].variantId)
  }

  // A variant that has no label yet stays expanded, and the first of them takes the focus.
  function insertVariant(index, values) {
    const currentVariants = form.getValues('variants')
    const unnamedVariants = currentVariants.filter(({ label }) => !label.trim())
    const focusIndex = [...currentVariants.slice(0, index), values].findIndex(
      ({ label }) => !label.trim(),
    )
    insert(index, values, { focusName: `variants.${focusIndex}.label` })
    expandVariants([...unnamedVariants, values])
  }

  function addVariant() {
    const lastValues = form.getValues(`variants.${fields.length - 1}`)
    insertVariant(fields.length, buildVariantValues(createId(), lastValues))
  }

  function duplicateVariant(index) {
    const values = form.getValues(`variants.${index}`)
    insertVariant(index + 1, { ...values, variantId: createId(), label: '', restockedQty: '0' })
  }

  async function confirmHide(index, { label }) {
    const isConfirmed = await confirm({
      title: `${label} has sales`,
      message: 'It cannot be removed. Hiding takes it off Sell and keeps it in your figures.',
      confirmLabel: 'Hide instead',
    })
    if (isConfirmed) form.setValue(`variants.${index}.isHidden`, true, { shouldDirty: true })
  }

  async function confirmRemoval(index, storedVariant) {
    const isConfirmed = await confirm({
      title: `Remove ${storedVariant.label}?`,
      message: describeDeletedWriteOffs([storedVariant]),
      confirmLabel: 'Remove',
      isDestructive: true,
    })
    if (isConfirmed) remove(index)
  }

  async function removeVariant(index) {
    const storedVariant = storedVariantsById.get(fields[index].variantId)
    if (storedVariant?.hasSales) await confirmHide(index, storedVariant)
    else if (storedVariant?.writtenOffQty) await confirmRemoval(index, storedVariant)
    else remove(index)
  }

  function toggleVariant(variantId) {
    setExpandedIds(
      expandedIds.includes(variantId)
        ? expandedIds.filter((id) => id !== variantId)
        : [...expandedIds, variantId],
    )
  }

  function expandInvalidVariants() {
    const invalidVariants = fields.filter(
      (_, index) => form.getFieldState(`variants.${index}`).invalid,
    )
    if (invalidVariants.length > 0) expandVariants(invalidVariants)
  }

  const variants = fields.map((field, index) => ({
    ...field,
    index,
    isExpanded: expandedIds.includes(field.variantId),
    isStored: storedVariantsById.has(field.variantId),
  }))

  return {
    variants,
    scrollTargetId,
    clearScrollTarget: () => setScrollTargetId(null),
    addVariant,
    duplicateVariant,
    removeVariant,
    toggleVariant,
    expandInvalidVariants,
  }
}
