// Route target; not built yet.
import Screen from '../../components/Screen'

export default function SalesHistoryScreen() {
  return <Screen title="SalesHistory" />
}
