// The Sell tab. It owns the checkout store, so the cart outlives a read error and a rehearsal.
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import QueryBoundary from '../../components/QueryBoundary'
import { useEvent } from '../../context/EventContext'
import { useServices } from '../../context/ServicesContext'
import { getSellData, updateSellDataAfterSale } from '../../database/sellDataRepository'
import { useQuery } from '../../hooks/useQuery'
import { useStyles } from '../../hooks/useStyles'
import ClosedState from './ClosedState'
import { createCheckoutStore } from './createCheckoutStore'
import LeaveGuard from './LeaveGuard'
import SellSurface from './SellSurface'
import { useRehearsal } from './useRehearsal'

export default function SellScreen() {
  const { isClosed } = useEvent()
  const { left, right } = useSafeAreaInsets()
  const [store] = useState(createCheckoutStore)
  const styles = useStyles(createStyles)
  return (
    // Screen is not used: its keyboard avoidance would lift the tender panel over search results.
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <LeaveGuard store={store} />
      {isClosed ? <ClosedState store={store} /> : <ActiveSellTab store={store} />}
    </View>
  )
}

function ActiveSellTab({ store }) {
  const { event } = useEvent()
  const { keepAwake } = useServices()
  const query = useQuery(getSellData, event.id, updateSellDataAfterSale)
  const rehearsal = useRehearsal(store)

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate()
      return () => {
        keepAwake.deactivate()
        // Another screen can void the sale or recount the drawer, which would outdate its ticket.
        store.dispatch({ type: 'resultCollapsed' })
      }
    }, [keepAwake, store]),
  )

  return (
    <QueryBoundary query={rehearsal.isLoaded ? query : { ...query, data: undefined }}>
      {(sellData) => (
        <SellSurface sellData={sellData} store={rehearsal.store ?? store} rehearsal={rehearsal} />
      )}
    </QueryBoundary>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  })
