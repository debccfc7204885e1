// Converts between a product and the text values of its form.
import * as z from 'zod'

import { DEFAULT_RESTOCK_THRESHOLD } from '../../../constants/records'
import { optionalNameSchema, priceSchema, qtySchema } from '../../../domain/schemas/fields'
import { createMoneyTextSchema, createNumberTextSchema } from '../../../domain/schemas/formFields'
import { productSchema, variantSchema } from '../../../domain/schemas/stock'
import { getDefaultChipColor } from '../../../domain/stock'

const newPhotoSchema = z.string().nullable()

function requireVariantLabels(variants, context) {
  if (variants.length === 1) return
  variants.forEach(({ label }, index) => {
    if (!label)
      context.addIssue({ code: 'custom', message: 'Name this variant', path: [index, 'label'] })
  })
}

/** Its output is the input of saveProduct. A sole variant with no label takes the product's name. */
export function createProductFormSchema(money) {
  const optionalQtySchema = createNumberTextSchema(qtySchema, { blankValue: 0 })
  const variantFormSchema = variantSchema.extend({
    variantId: z.string(),
    label: optionalNameSchema,
    price: createMoneyTextSchema(priceSchema, money),
    unitCost: createMoneyTextSchema(priceSchema, money, { blankValue: 0 }),
    openingQty: createNumberTextSchema(qtySchema),
    restockedQty: optionalQtySchema,
    restockThreshold: optionalQtySchema,
    newPhoto: newPhotoSchema,
  })
  const variantsSchema = z.array(variantFormSchema).superRefine(requireVariantLabels)

  return productSchema
    .extend({ newPhoto: newPhotoSchema, variants: variantsSchema })
    .transform((product) => ({
      ...product,
      variants: product.variants.map(({ variantId, label, ...fields }) => ({
        ...fields,
        id: variantId,
        label: label ?? product.name,
      })),
    }))
}

/** Returns a new variant with the price, cost and colour of template. useFieldArray reserves `id`. */
export function buildVariantValues(variantId, { price = '', unitCost = '', chipColor }) {
  return {
    variantId,
    label: '',
    price,
    unitCost,
    openingQty: '',
    restockedQty: '0',
    restockThreshold: String(DEFAULT_RESTOCK_THRESHOLD),
    chipColor,
    isHidden: false,
    photoId: null,
    newPhoto: null,
  }
}

/** Returns a new product. It keeps the category, price and cost of previousValues, when given. */
export function buildNewProductValues({ variantId, productIndex, previousValues }) {
  const template = { ...previousValues?.variants[0], chipColor: getDefaultChipColor(productIndex) }
  return {
    name: '',
    category: previousValues?.category ?? '',
    photoId: null,
    newPhoto: null,
    variants: [buildVariantValues(variantId, template)],
  }
}

export function buildStoredProductValues({ name, category, photoId, variants }, money) {
  return {
    name,
    category: category ?? '',
    photoId,
    newPhoto: null,
    variants: variants.map((variant) => ({
      variantId: variant.id,
      // A blank label follows the product when it is renamed.
      label: variants.length === 1 && variant.label === name ? '' : variant.label,
      price: money.formatInput(variant.price),
      unitCost: money.formatInput(variant.unitCost),
      openingQty: String(variant.openingQty),
      restockedQty: String(variant.restockedQty),
      restockThreshold: String(variant.restockThreshold),
      chipColor: variant.chipColor,
      isHidden: variant.isHidden,
      photoId: variant.photoId,
      newPhoto: null,
    })),
  }
}
