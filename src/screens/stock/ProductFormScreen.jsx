// Route target; not built yet.
import Screen from '../../components/Screen'

export default function ProductFormScreen() {
  return <Screen title="ProductForm" />
}
