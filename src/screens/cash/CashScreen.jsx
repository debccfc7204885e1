// The Cash tab: counting in the float, then the drawer and its recounts.
import { useState } from 'react'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { getCashData } from '../../database/cashDataRepository'
import { useQuery } from '../../hooks/useQuery'
import DrawerOverview from './DrawerOverview'
import OpeningFloatForm from './OpeningFloatForm'
import RecountForm from './RecountForm'

export default function CashScreen() {
  const { event, isClosed } = useEvent()
  const query = useQuery(getCashData, event.id)
  const [isRecounting, setIsRecounting] = useState(false)
  // The event and the query reload separately, so the form stays until both show the float.
  const needsFloat = event.status === 'planning' || query.data?.floatCounts.length === 0

  if (!isClosed && needsFloat) return <OpeningFloatForm query={query} />
  if (!isClosed && isRecounting) {
    return <RecountForm kind="recount" query={query} onClose={() => setIsRecounting(false)} />
  }
  return (
    <Screen>
      <QueryBoundary query={query}>
        {(cashData) => (
          <DrawerOverview cashData={cashData} onRecount={() => setIsRecounting(true)} />
        )}
      </QueryBoundary>
    </Screen>
  )
}
