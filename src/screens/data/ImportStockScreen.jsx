// Route target; not built yet.
import Screen from '../../components/Screen'

export default function ImportStockScreen() {
  return <Screen title="ImportStock" />
}
