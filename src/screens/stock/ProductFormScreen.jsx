// Adds or edits a product. Route params: productId, and variantId to open one of its variants.
import QueryScreen from '../../components/QueryScreen'
import ProductEditor from './productForm/ProductEditor'
import { useStockQuery } from './useStockQuery'

export default function ProductFormScreen({ route }) {
  const { productId, variantId } = route.params ?? {}
  const title = productId ? 'Edit product' : 'New product'
  const query = useStockQuery()
  return (
    <QueryScreen title={title} query={query}>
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
