// The actions on a whole queue: Suggest restock and Clear list.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import { SPACING } from '../../constants/theme'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { clearQueue } from '../../database/queueRepository'
import { formatCount } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'
import { QUEUE_LABELS } from './queueText'
import { useSuggestRestock } from './useSuggestRestock'

export default function QueueActions({ queue, itemCount, doneCount, hint }) {
  const { event } = useEvent()
  const { choose } = useDialog()
  const addSuggestions = useSuggestRestock()
  const runClear = useAction(clearQueue)
  const isRestock = queue === 'restock'

  async function confirmClear() {
    const doneOption = { value: 'done', label: `Remove ${formatCount(doneCount, 'done item')}` }
    const allOption = { value: 'all', label: 'Remove everything', isDestructive: true }
    const scope = await choose({
      title: `Clear the ${QUEUE_LABELS[queue]} list?`,
      message: isRestock ? 'Stock that you have added stays.' : 'This cannot be undone.',
      options: doneCount > 0 && doneCount < itemCount ? [doneOption, allOption] : [allOption],
    })
    if (scope) await runClear(event.id, queue, scope)
  }

  return (
    <View style={styles.actions}>
      {isRestock && (
        <Button variant="secondary" icon="zap" label="Suggest restock" onPress={addSuggestions} />
      )}
      <View style={styles.row}>
        {hint ? (
          <AppText variant="caption" tone="secondary" style={styles.hint}>
            {hint}
          </AppText>
        ) : null}
        <Button variant="text" label="Clear list" onPress={confirmClear} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  hint: { flex: 1 },
})
