// The menu of one variant, and the sheets that it leads to.
import { useNavigation } from '@react-navigation/native'

import MenuSheet from '../../components/MenuSheet'
import { setVariantsHidden } from '../../database/variantRepository'
import { getVariantName } from '../../domain/stock'
import { formatInteger } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'
import AddStockSheet from './AddStockSheet'
import WriteOffListSheet from './WriteOffListSheet'
import WriteOffSheet from './WriteOffSheet'

/** sheetName is 'menu', 'addStock', 'writeOff' or 'writeOffs'. onOpenSheet receives the next one. */
export default function VariantActions({ variant, sheetName, onOpenSheet, onClose }) {
  const navigation = useNavigation()
  const setHidden = useAction(setVariantsHidden)
  const { id, productId, remainingQty, writtenOffQty, isHidden } = variant

  if (sheetName === 'addStock') return <AddStockSheet variant={variant} onClose={onClose} />
  if (sheetName === 'writeOff') return <WriteOffSheet variant={variant} onClose={onClose} />
  if (sheetName === 'writeOffs') return <WriteOffListSheet variant={variant} onClose={onClose} />

  const items = [
    {
      icon: 'plus',
      label: 'Add stock',
      description: 'More arrived at the table',
      onPress: () => onOpenSheet('addStock'),
    },
    {
      icon: 'slash',
      label: 'Write off',
      description: remainingQty > 0 ? 'Damaged or lost' : 'None left to write off',
      isDisabled: remainingQty <= 0,
      onPress: () => onOpenSheet('writeOff'),
    },
    writtenOffQty > 0 && {
      icon: 'rotate-ccw',
      label: 'Past write-offs',
      description: `${formatInteger(writtenOffQty)} written off`,
      onPress: () => onOpenSheet('writeOffs'),
    },
    {
      icon: isHidden ? 'eye' : 'eye-off',
      label: isHidden ? 'Show' : 'Hide',
      description: isHidden ? 'Put it back on Sell' : 'Take it off Sell and keep its figures',
      onPress: () => setHidden([id], !isHidden),
    },
    {
      icon: 'edit-2',
      label: 'Edit',
      description: 'Price, cost, quantities and photo',
      onPress: () => navigation.navigate('ProductForm', { productId, variantId: id }),
    },
  ]

  return (
    <MenuSheet
      title={getVariantName(variant)}
      subtitle={`${formatInteger(remainingQty)} left`}
      items={items}
      onClose={onClose}
    />
  )
}
