// Adds or edits a product. Route params: productId, and variantId to open one of its variants.
import ProductEditor from './productForm/ProductEditor'
import QueryScreen from './QueryScreen'
import { useStockQuery } from './useStockQuery'

export default function ProductFormScreen({ route }) {
  const { productId, variantId } = route.params ?? {}
  const title = productId ? 'Edit product' : 'New product'
  return (
    <QueryScreen title={title} query={useStockQuery()}>
      {({ products, deals }) => (
        <ProductEditor
          title={title}
          products={products}
          deals={deals}
          productId={productId}
          initialVariantId={variantId}
        />
      )}
    </QueryScreen>
  )
}
