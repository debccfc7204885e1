// One queue item: its checkbox, its text, which opens the edit sheet, and a drag handle.
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import Checkbox from '../../components/Checkbox'
import Icon from '../../components/Icon'
import PressableScale from '../../components/PressableScale'
import { DISABLED_OPACITY, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { listMoves } from './queueMoves'
import { describeQueueItem } from './queueText'

const MAX_TEXT_LINES = 3

export default function QueueRow({
  item,
  index,
  itemCount,
  isDraggable,
  onToggle,
  onEdit,
  onMove,
}) {
  const { isClosed } = useEvent()
  const detail = describeQueueItem(item)
  const moves = listMoves(index, itemCount).filter((move) => move.isAvailable)

  function runAccessibilityAction({ nativeEvent }) {
    const move = moves.find(({ label }) => label === nativeEvent.actionName)
    if (move) onMove(move.targetIndex)
  }

  const texts = (
    <>
      <AppText
        variant="bodyStrong"
        tone={item.isDone ? 'secondary' : 'default'}
        numberOfLines={isClosed ? undefined : MAX_TEXT_LINES}
        style={item.isDone && styles.doneText}
      >
        {item.text}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </>
  )

  return (
    <Card style={[styles.card, !isDraggable && styles.withoutHandle]}>
      <Checkbox
        label={item.text}
        value={item.isDone}
        onChange={onToggle}
        isDisabled={isClosed}
        style={[styles.control, isClosed && styles.disabled]}
      />
      {isClosed ? (
        <View style={styles.texts}>{texts}</View>
      ) : (
        <PressableScale
          aria-label={detail ? `Edit ${item.text}, ${detail}` : `Edit ${item.text}`}
          accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={runAccessibilityAction}
          onPress={onEdit}
          pressedScale={0.98}
          style={styles.texts}
        >
          {texts}
        </PressableScale>
      )}
      {isDraggable && (
        <Sortable.Handle style={styles.control}>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="menu" size={18} tone="secondary" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 56, paddingHorizontal: 0, paddingVertical: 0 },
  withoutHandle: { paddingRight: SPACING.lg },
  control: { width: 52 },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  doneText: { textDecorationLine: 'line-through' },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
