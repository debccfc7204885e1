// Route target; not built yet.
import Screen from '../../components/Screen'

export default function PlateScreen() {
  return <Screen title="Plate" />
}
