// Deletes a product after confirmation, or offers to hide one that has sales.
import Button from '../../../components/Button'
import { useDialog } from '../../../context/DialogContext'
import { deleteProduct } from '../../../database/productRepository'
import { setVariantsHidden } from '../../../database/variantRepository'
import { useAction } from '../../../hooks/useMutation'

export default function DeleteProductButton({ product: { id, name, variants }, onDone }) {
  const { confirm } = useDialog()
  const runDelete = useAction(deleteProduct)
  const setHidden = useAction(setVariantsHidden)

  async function confirmHide() {
    const isConfirmed = await confirm({
      title: `${name} has sales`,
      message:
        'It cannot be deleted. Hiding takes it off Sell and keeps it in your figures. Unsaved edits here are discarded.',
      confirmLabel: 'Hide instead',
    })
    const variantIds = variants.map((variant) => variant.id)
    if (isConfirmed && (await setHidden(variantIds, true)).isSaved) onDone()
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'Its stock and write-offs leave this event. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed && (await runDelete(id)).isSaved) onDone()
  }

  const hasSales = variants.some((variant) => variant.hasSales)
  return (
    <Button
      variant="destructive"
      icon="trash-2"
      label="Delete product"
      onPress={hasSales ? confirmHide : confirmDelete}
    />
  )
}
