// The "more" button of the Stock tab and its menu.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import IconButton from '../../components/IconButton'
import MenuSheet from '../../components/MenuSheet'
import { useEvent } from '../../context/EventContext'
import WriteOffListSheet from './WriteOffListSheet'

export default function StockMenu() {
  const navigation = useNavigation()
  const { isClosed } = useEvent()
  const [sheetName, setSheetName] = useState(null)
  const closeSheet = () => setSheetName(null)

  const items = [
    !isClosed && {
      icon: 'copy',
      label: 'Copy from another event',
      description: 'Products, photos and deals',
      onPress: () => navigation.navigate('CopyProducts'),
    },
    !isClosed && {
      icon: 'download',
      label: 'Import from a spreadsheet',
      description: 'A CSV file of your own, or from your shop',
      onPress: () => navigation.navigate('ImportStock'),
    },
    {
      icon: 'percent',
      label: 'Deals',
      description: 'A lower price for buying several',
      onPress: () => navigation.navigate('Deals'),
    },
    {
      icon: 'slash',
      label: 'Write-offs',
      description: 'Stock that was damaged or lost',
      onPress: () => setSheetName('writeOffs'),
    },
  ]

  return (
    <>
      <IconButton
        variant="outline"
        icon="more-horizontal"
        label="More stock actions"
        onPress={() => setSheetName('menu')}
      />
      <MenuSheet
        isVisible={sheetName === 'menu'}
        title="Stock"
        items={items}
        onClose={closeSheet}
      />
      {sheetName === 'writeOffs' && <WriteOffListSheet onClose={closeSheet} />}
    </>
  )
}
