// Route target; not built yet.
import Screen from '../../components/Screen'

export default function EditEventScreen() {
  return <Screen title="EditEvent" />
}
