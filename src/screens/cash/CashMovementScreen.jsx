// Route target; not built yet.
import Screen from '../../components/Screen'

export default function CashMovementScreen() {
  return <Screen title="CashMovement" />
}
