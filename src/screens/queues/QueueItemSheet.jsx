// Edits, moves or removes one queue item.
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import FormNumberField from '../../components/FormNumberField'
import FormTextField from '../../components/FormTextField'
import Notice from '../../components/Notice'
import Sheet from '../../components/Sheet'
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme'
import { useDialog } from '../../context/DialogContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { deleteQueueItem, restoreQueueItem, updateQueueItem } from '../../database/queueRepository'
import { createNumberTextSchema } from '../../domain/schemas/formFields'
import { queueItemSchema } from '../../domain/schemas/queueItem'
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard'
import { useAction } from '../../hooks/useMutation'
import { useRecordForm } from '../../hooks/useRecordForm'
import { listMoves } from './queueMoves'
import { describePosition } from './queueText'

const unlinkedItemSchema = queueItemSchema.pick({ text: true })
const linkedItemSchema = unlinkedItemSchema.extend({
  qty: createNumberTextSchema(queueItemSchema.shape.qty),
})

export default function QueueItemSheet({ item, index, itemCount, onMove, onClose }) {
  const { confirm } = useDialog()
  const showSnackbar = useSnackbar()
  const runDelete = useAction(deleteQueueItem)
  const runRestore = useAction(restoreQueueItem)
  const { form, submit, isDirty, isSaving, errorMessage } = useRecordForm({
    schema: item.variant ? linkedItemSchema : unlinkedItemSchema,
    defaultValues: { text: item.text, qty: String(item.qty ?? 0) },
    save: (database, changes) => updateQueueItem(database, item.id, changes),
  })

  async function confirmClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose()
  }

  async function removeItem() {
    const { isSaved } = await runDelete(item.id)
    if (!isSaved) return
    onClose()
    showSnackbar({
      message: item.variant && item.isDone ? 'Item removed. Its stock stays.' : 'Item removed',
      actionLabel: 'Undo',
      onAction: () => runRestore(item),
    })
  }

  return (
    <Sheet
      title="Edit item"
      subtitle={describePosition(index, itemCount)}
      onClose={confirmClose}
      footer={
        <>
          <Notice tone="danger" message={errorMessage} />
          <View style={styles.buttons}>
            <Button variant="destructive" icon="trash-2" label="Remove" onPress={removeItem} />
            <Button
              label="Save"
              isPending={isSaving}
              onPress={() => submit(onClose)}
              style={styles.fill}
            />
          </View>
        </>
      }
    >
      <FormTextField
        form={form}
        name="text"
        label="Item"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        inputStyle={styles.textInput}
      />
      {item.variant ? (
        <FormNumberField
          form={form}
          name="qty"
          label="Quantity"
          hint={
            item.isDone
              ? 'Already added to stock. Changing it corrects the stock.'
              : 'Added to stock when you check this off.'
          }
        />
      ) : null}
      {itemCount > 1 && (
        <View style={styles.buttons}>
          {listMoves(index, itemCount).map(({ label, icon, targetIndex, isAvailable }) => (
            <Button
              key={label}
              variant="secondary"
              size="small"
              icon={icon}
              label={label}
              isDisabled={!isAvailable}
              onPress={() => onMove(targetIndex)}
              style={styles.move}
            />
          ))}
        </View>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  textInput: { minHeight: MIN_TOUCH_SIZE },
  fill: { flexGrow: 1 },
  move: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
})
