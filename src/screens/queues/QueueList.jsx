// The items of one queue, with their progress, actions and edit sheet.
import { useState } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import ProgressBar from '../../components/ProgressBar'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { reorderQueueItems, updateQueueItem } from '../../database/queueRepository'
import { formatInteger } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'
import DraggableRows from './DraggableRows'
import QueueActions from './QueueActions'
import QueueItemSheet from './QueueItemSheet'
import QueueRow from './QueueRow'
import { describePosition } from './queueText'
import { useScrollAfterAdd } from './useScrollAfterAdd'
import VirtualizedRows from './VirtualizedRows'

// Dragging needs every row mounted, so a longer queue is virtualized and reordered from the sheet.
const MAX_DRAGGABLE_ITEMS = 50

/** The list scrolls to its end after addCount changes. */
export default function QueueList({ queue, items, addCount }) {
  const { event, isClosed } = useEvent()
  const runUpdate = useAction(updateQueueItem)
  const runReorder = useAction(reorderQueueItems)
  const [editedId, setEditedId] = useState(null)
  const scrollAfterAdd = useScrollAfterAdd(addCount)

  const editedIndex = items.findIndex((item) => item.id === editedId)
  const doneCount = items.filter((item) => item.isDone).length
  const isDraggable = !isClosed && items.length <= MAX_DRAGGABLE_ITEMS

  function saveOrder(orderedItems) {
    return runReorder(
      event.id,
      orderedItems.map((item) => item.id),
    )
  }

  async function moveItem(item, targetIndex) {
    const orderedItems = items.filter(({ id }) => id !== item.id)
    orderedItems.splice(targetIndex, 0, item)
    const { isSaved } = await saveOrder(orderedItems)
    if (isSaved)
      AccessibilityInfo.announceForAccessibility(describePosition(targetIndex, items.length))
  }

  function renderRow({ item, index }) {
    return (
      <QueueRow
        item={item}
        index={index}
        itemCount={items.length}
        isDraggable={isDraggable}
        onToggle={(isDone) => runUpdate(item.id, { isDone })}
        onEdit={() => setEditedId(item.id)}
        onMove={(targetIndex) => moveItem(item, targetIndex)}
      />
    )
  }

  const actions = isClosed ? null : (
    <QueueActions
      queue={queue}
      itemCount={items.length}
      doneCount={doneCount}
      hint={isDraggable ? null : 'Too long to drag. Tap an item to move it.'}
    />
  )
  const rowProps = { items, renderRow, actions, onContentResize: scrollAfterAdd }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar ratio={doneCount / items.length} label="Items done" style={styles.bar} />
        <AppText variant="detail" tone="secondary">
          {formatInteger(doneCount)} of {formatInteger(items.length)} done
        </AppText>
      </View>
      {isDraggable ? (
        <DraggableRows {...rowProps} onReorder={saveOrder} />
      ) : (
        <VirtualizedRows {...rowProps} />
      )}
      {editedIndex >= 0 && (
        <QueueItemSheet
          item={items[editedIndex]}
          index={editedIndex}
          itemCount={items.length}
          onMove={(targetIndex) => moveItem(items[editedIndex], targetIndex)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  bar: { flex: 1 },
})
