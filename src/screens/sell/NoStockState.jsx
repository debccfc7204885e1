// Leads to Stock when the event has nothing visible to sell.
import { useNavigation } from '@react-navigation/native'
import EmptyState from '../../components/EmptyState'
import { useCheckoutStore } from './CheckoutContext'

export default function NoStockState() {
  const navigation = useNavigation()
  const { dispatch } = useCheckoutStore()
  return (
    <EmptyState
      icons={['image', 'tag', 'star']}
      title="Nothing to sell yet"
      message="Each item in Stock becomes a price chip here. Then a sale is two taps."
      actionLabel="Add a product"
      actionIcon="plus"
      onAction={() => navigation.navigate('ProductForm')}
      secondaryLabel="Sell a custom item"
      onSecondary={() => dispatch({ type: 'sheetOpened', sheetName: 'customItem' })}
    />
  )
}
