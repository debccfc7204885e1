// The Queues tab: the Restock, Packing and Load-out lists.
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Notice from '../../components/Notice'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import SegmentedControl from '../../components/SegmentedControl'
import { QUEUE_NAMES } from '../../constants/records'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { listQueueItems } from '../../database/queueRepository'
import { useLayout } from '../../hooks/useLayout'
import { useQuery } from '../../hooks/useQuery'
import EmptyQueue from './EmptyQueue'
import QueueList from './QueueList'
import { describeQueue } from './queueText'
import QuickAdd from './QuickAdd'

export default function QueuesScreen() {
  const { event, isClosed } = useEvent()
  const { isLandscapePhone } = useLayout()
  const query = useQuery(listQueueItems, event.id)
  const [queue, setQueue] = useState(event.status === 'planning' ? 'packing' : 'restock')
  const [addCount, setAddCount] = useState(0)
  const [newText, setNewText] = useState('')

  const allItems = query.data ?? []
  const items = allItems.filter((item) => item.queue === queue)
  const options = QUEUE_NAMES.map((value) => ({ value, label: describeQueue(value, allItems) }))

  const quickAdd = !isClosed && (
    <QuickAdd
      queue={queue}
      text={newText}
      setText={setNewText}
      onAdded={() => setAddCount((count) => count + 1)}
    />
  )
  // In landscape a footer would leave the list the height of one row.
  const toolbar = (
    <View style={styles.toolbar}>
      <SegmentedControl
        label="Queue"
        options={options}
        value={queue}
        onChange={setQueue}
        style={styles.column}
      />
      {isLandscapePhone && quickAdd && <View style={styles.column}>{quickAdd}</View>}
    </View>
  )
  const footer = isClosed ? (
    <Notice icon="lock" message="This event is closed. Reopen it from Report to make changes." />
  ) : (
    !isLandscapePhone && quickAdd
  )

  return (
    <Screen toolbar={toolbar} footer={footer}>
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

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  column: { flex: 1 },
})
