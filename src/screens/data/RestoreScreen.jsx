// Route target; not built yet.
import Screen from '../../components/Screen'

export default function RestoreScreen() {
  return <Screen title="Restore" />
}
