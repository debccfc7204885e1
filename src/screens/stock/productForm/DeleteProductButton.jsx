// Deletes a product after confirmation, or offers to hide one that has sales.
import Button from '../../../components/Button'
import DeleteButton from '../../../components/DeleteButton'
import { useDialog } from '../../../context/DialogContext'
import { deleteProduct } from '../../../database/productRepository'
import { setVariantsHidden } from '../../../database/variantRepository'
import { useAction } from '../../../hooks/useMutation'
import { describeDeletedWriteOffs } from '../stockText'

const LABEL = 'Delete product'

export default function DeleteProductButton({ product: { id, name, variants }, onDone }) {
  const { confirm } = useDialog()
  const runSetHidden = useAction(setVariantsHidden)

  async function confirmHide() {
    const isConfirmed = await confirm({
      title: `${name} has sales`,
      message:
        'It cannot be deleted. Hiding takes it off Sell and keeps it in your figures. Unsaved edits here are discarded.',
      confirmLabel: 'Hide instead',
    })
    const variantIds = variants.map((variant) => variant.id)
    if (isConfirmed && (await runSetHidden(variantIds, true)).isSaved) onDone()
  }

  if (variants.some((variant) => variant.hasSales)) {
    return <Button variant="destructive" icon="trash-2" label={LABEL} onPress={confirmHide} />
  }
  return (
    <DeleteButton
      label={LABEL}
      title={`Delete ${name}?`}
      message={`${describeDeletedWriteOffs(variants) ?? 'Its stock leaves this event.'} This cannot be undone.`}
      deleteRecord={deleteProduct}
      recordId={id}
      onDeleted={onDone}
    />
  )
}
