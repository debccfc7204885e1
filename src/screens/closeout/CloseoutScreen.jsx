// Route target; not built yet.
import Screen from '../../components/Screen'

export default function CloseoutScreen() {
  return <Screen title="Closeout" />
}
