// Route target; not built yet.
import Screen from '../../components/Screen'

export default function ExpenseFormScreen() {
  return <Screen title="ExpenseForm" />
}
