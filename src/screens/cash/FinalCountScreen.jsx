// The last count of the drawer, opened from the closeout.
import { useEvent } from '../../context/EventContext'
import { getCashData } from '../../database/cashDataRepository'
import { useQuery } from '../../hooks/useQuery'
import RecountForm from './RecountForm'

export default function FinalCountScreen({ navigation }) {
  const { event } = useEvent()
  const query = useQuery(getCashData, event.id)
  return (
    <RecountForm
      kind="closing"
      title="Final count"
      query={query}
      onClose={() => navigation.goBack()}
    />
  )
}
