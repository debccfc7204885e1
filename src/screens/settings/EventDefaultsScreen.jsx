// Route target; not built yet.
import Screen from '../../components/Screen'

export default function EventDefaultsScreen() {
  return <Screen title="EventDefaults" />
}
