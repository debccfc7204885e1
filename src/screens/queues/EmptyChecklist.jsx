// An empty Packing or Load-out queue, to be filled from the starter checklist or another event.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import EmptyState from '../../components/EmptyState'
import HueTile from '../../components/HueTile'
import ListRow from '../../components/ListRow'
import QueryBoundary from '../../components/QueryBoundary'
import Sheet from '../../components/Sheet'
import { STARTER_CHECKLISTS } from '../../constants/starterChecklists'
import { useEvent } from '../../context/EventContext'
import { fillEmptyQueue, listEarlierChecklists } from '../../database/queueRepository'
import { formatDate } from '../../domain/dates'
import { formatCount } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'
import { useQuery } from '../../hooks/useQuery'
import { QUEUE_LABELS } from './queueText'

/** Other props pass to EmptyState. */
export default function EmptyChecklist({ queue, ...emptyStateProps }) {
  const { event } = useEvent()
  const query = useQuery(listEarlierChecklists, event.id)
  const runFill = useAction(fillEmptyQueue)
  const [isChoosing, setIsChoosing] = useState(false)
  const checklists = query.data?.filter((checklist) => checklist.queue === queue) ?? []

  return (
    <QueryBoundary query={query}>
      {() => (
        <>
          <EmptyState
            {...emptyStateProps}
            actionLabel="Use starter checklist"
            actionIcon="list"
            onAction={() => runFill(event.id, queue, STARTER_CHECKLISTS[queue])}
            secondaryLabel={checklists.length > 0 ? 'Copy an earlier list' : undefined}
            onSecondary={() => setIsChoosing(true)}
          />
          <Sheet
            isVisible={isChoosing}
            title={`Copy a ${QUEUE_LABELS[queue]} list`}
            subtitle="Every item starts unchecked."
            onClose={() => setIsChoosing(false)}
            contentStyle={styles.choices}
          >
            {checklists.map(({ eventId, eventName, startDate, texts }) => (
              <ListRow
                key={eventId}
                leading={<HueTile size={40} icon="copy" hue="slate" />}
                title={eventName}
                subtitle={`${formatDate(startDate)} · ${formatCount(texts.length, 'item')}`}
                onPress={() => runFill(event.id, queue, texts)}
              />
            ))}
          </Sheet>
        </>
      )}
    </QueryBoundary>
  )
}

const styles = StyleSheet.create({
  choices: { gap: 0 },
})
