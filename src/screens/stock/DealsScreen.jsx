// Lists the event's deals.
import AppList from '../../components/AppList'
import Button from '../../components/Button'
import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import DealCard from './deals/DealCard'
import { filterVariantsByIds } from './deals/dealText'
import { useStockQuery } from './useStockQuery'

export default function DealsScreen({ navigation }) {
  const { isClosed } = useEvent()
  const query = useStockQuery()
  const addDeal = () => navigation.navigate('DealForm')
  const hasAddButton = !isClosed && query.data?.deals.length > 0

  function renderDeals({ deals, variants }) {
    if (deals.length === 0) {
      return (
        <EmptyState
          icons={['tag', 'percent', 'layers']}
          title="No deals"
          message={
            isClosed
              ? 'This event is closed. Reopen it from Report to add a deal.'
              : 'Set a price for several, like three stickers for less. The cart finds the cheapest mix by itself.'
          }
          actionLabel={!isClosed && 'Add a deal'}
          actionIcon="plus"
          onAction={addDeal}
        />
      )
    }
    return (
      <AppList
        data={deals}
        renderItem={({ item: deal }) => (
          <DealCard
            tiers={deal.tiers}
            variants={filterVariantsByIds(variants, deal.variantIds)}
            onPress={
              isClosed ? undefined : () => navigation.navigate('DealForm', { dealId: deal.id })
            }
          />
        )}
      />
    )
  }

  return (
    <Screen
      title="Deals"
      headerRight={
        hasAddButton && (
          <Button size="small" icon="plus" label="Add" aria-label="Add a deal" onPress={addDeal} />
        )
      }
    >
      <QueryBoundary query={query}>{renderDeals}</QueryBoundary>
    </Screen>
  )
}
