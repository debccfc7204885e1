// Adds to a variant's restocked quantity.
import { addStock } from '../../database/variantRepository'
import QtySheet from './QtySheet'

export default function AddStockSheet({ variant, onClose }) {
  return (
    <QtySheet
      title="Add stock"
      variant={variant}
      hint="How many more you have now, not the new total."
      saveQty={(database, qty) => addStock(database, variant.id, qty)}
      describeResult={(qtyText) => `Added ${qtyText} to ${variant.label}`}
      onClose={onClose}
    />
  )
}
