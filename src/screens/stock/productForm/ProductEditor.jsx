// Holds the product being edited, and starts a fresh form after "Save and add another".
import { useState } from 'react'

import { useEvent } from '../../../context/EventContext'
import { useServices } from '../../../context/ServicesContext'
import ProductForm from './ProductForm'
import { buildNewProductValues, buildStoredProductValues } from './productValues'

export default function ProductEditor({ products, productId, ...formProps }) {
  const { money } = useEvent()
  const { createId } = useServices()

  function createDraft(productIndex, previousValues) {
    return {
      id: createId(),
      defaultValues: buildNewProductValues({ variantId: createId(), productIndex, previousValues }),
      previousName: previousValues?.name.trim(),
    }
  }

  // The draft is a snapshot, so the form outlives the reload that follows a save or a delete.
  const [draft, setDraft] = useState(() => {
    const product = products.find(({ id }) => id === productId)
    if (!product) return createDraft(products.length)
    return {
      id: productId,
      product,
      defaultValues: buildStoredProductValues(product, money),
    }
  })

  return (
    <ProductForm
      key={draft.id}
      draft={draft}
      products={products}
      onAddAnother={(savedValues) => setDraft(createDraft(products.length + 1, savedValues))}
      {...formProps}
    />
  )
}
