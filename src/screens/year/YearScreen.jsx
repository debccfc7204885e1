// Route target; not built yet.
import Screen from '../../components/Screen'

export default function YearScreen() {
  return <Screen title="Year" />
}
