// Route target; not built yet.
import Screen from '../../components/Screen'

export default function NewEventScreen() {
  return <Screen title="NewEvent" />
}
