// The Stock tab of an event that has no products.
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { useLayout } from '../../hooks/useLayout'
import SetupSteps from './SetupSteps'

const ICONS = ['image', 'package', 'tag']

export default function EmptyStock() {
  const navigation = useNavigation()
  const { event, isClosed } = useEvent()
  const { isShort } = useLayout()

  if (isClosed) {
    return (
      <Screen>
        <EmptyState
          icons={ICONS}
          title="No products"
          message="This event is closed. Reopen it from Report to add stock."
        />
      </Screen>
    )
  }
  return (
    <Screen toolbar={event.status === 'planning' && !isShort && <SetupSteps currentIndex={0} />}>
      <EmptyState
        icons={ICONS}
        title="No products yet"
        message="Add what you are bringing. Each item becomes a chip to tap on Sell."
        actionLabel="Add a product"
        actionIcon="plus"
        onAction={() => navigation.navigate('ProductForm')}
      >
        <View>
          <Button
            variant="text"
            icon="copy"
            label="Copy from another event"
            onPress={() => navigation.navigate('CopyProducts')}
          />
          <Button
            variant="text"
            icon="download"
            label="Import from a spreadsheet"
            onPress={() => navigation.navigate('ImportStock')}
          />
        </View>
      </EmptyState>
    </Screen>
  )
}
