// Route target; not built yet.
import Screen from '../../components/Screen'

export default function FinalCountScreen() {
  return <Screen title="FinalCount" />
}
