// Route target; not built yet.
import Screen from '../../components/Screen'

export default function CopyProductsScreen() {
  return <Screen title="CopyProducts" />
}
