// Copies another event's products into this one.
import EmptyState from '../../components/EmptyState'
import QueryScreen from '../../components/QueryScreen'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { listEvents } from '../../database/eventRepository'
import { listVariants } from '../../database/variantRepository'
import { useQuery } from '../../hooks/useQuery'
import CopyProductsForm from './copy/CopyProductsForm'

const TITLE = 'Copy products'

async function loadCopyData(database, eventId) {
  const events = await listEvents(database)
  const variants = await listVariants(database, eventId)
  return { otherEvents: events.filter(({ id }) => id !== eventId), variants }
}

export default function CopyProductsScreen({ navigation }) {
  const { event } = useEvent()
  const query = useQuery(loadCopyData, event.id)

  function renderContent({ otherEvents, variants }) {
    if (otherEvents.length > 0)
      return <CopyProductsForm title={TITLE} events={otherEvents} targetVariants={variants} />
    return (
      <Screen title={TITLE}>
        <EmptyState
          icons={['calendar', 'copy', 'package']}
          title="No other events yet"
          message="Enter your products once here, and you can copy them into your next event."
          actionLabel="Add a product"
          actionIcon="plus"
          onAction={() => navigation.replace('ProductForm')}
        />
      </Screen>
    )
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {renderContent}
    </QueryScreen>
  )
}
