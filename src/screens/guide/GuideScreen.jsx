// Route target; not built yet.
import Screen from '../../components/Screen'

export default function GuideScreen() {
  return <Screen title="Guide" />
}
