// The Queues tab: the Restock, Packing and Load-out lists.
import { useState } from 'react'
import Notice from '../../components/Notice'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import SegmentedControl from '../../components/SegmentedControl'
import { QUEUE_NAMES } from '../../constants/records'
import { useEvent } from '../../context/EventContext'
import { listQueueItems } from '../../database/queueRepository'
import { useQuery } from '../../hooks/useQuery'
import EmptyQueue from './EmptyQueue'
import QueueList from './QueueList'
import { describeQueue } from './queueText'
import QuickAdd from './QuickAdd'

export default function QueuesScreen() {
  const { event, isClosed } = useEvent()
  const query = useQuery(listQueueItems, event.id)
  const [queue, setQueue] = useState(event.status === 'planning' ? 'packing' : 'restock')
  const [addCount, setAddCount] = useState(0)

  const allItems = query.data ?? []
  const items = allItems.filter((item) => item.queue === queue)
  const options = QUEUE_NAMES.map((value) => ({ value, label: describeQueue(value, allItems) }))

  return (
    <Screen
      toolbar={
        <SegmentedControl label="Queue" options={options} value={queue} onChange={setQueue} />
      }
      footer={
        isClosed ? (
          <Notice
            icon="lock"
            message="This event is closed. Reopen it from Report to make changes."
          />
        ) : (
          <QuickAdd queue={queue} onAdded={() => setAddCount((count) => count + 1)} />
        )
      }
    >
      <QueryBoundary query={query}>
        {() =>
          items.length === 0 ? (
            <EmptyQueue queue={queue} />
          ) : (
            <QueueList key={queue} queue={queue} items={items} addCount={addCount} />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
