// The stack of one event. Route params: eventId.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import QueryBoundary from '../components/QueryBoundary'
import Screen from '../components/Screen'
import { EventProvider } from '../context/EventContext'
import { getEvent } from '../database/eventRepository'
import { useQuery } from '../hooks/useQuery'
import CashMovementScreen from '../screens/cash/CashMovementScreen'
import CloseoutScreen from '../screens/closeout/CloseoutScreen'
import FinalCountScreen from '../screens/cash/FinalCountScreen'
import ImportStockScreen from '../screens/data/ImportStockScreen'
import EditEventScreen from '../screens/events/EditEventScreen'
import ExpenseFormScreen from '../screens/expenses/ExpenseFormScreen'
import SalesHistoryScreen from '../screens/history/SalesHistoryScreen'
import CopyProductsScreen from '../screens/stock/CopyProductsScreen'
import DealFormScreen from '../screens/stock/DealFormScreen'
import DealsScreen from '../screens/stock/DealsScreen'
import ProductFormScreen from '../screens/stock/ProductFormScreen'
import EventTabs from './EventTabs'
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions'

const Stack = createNativeStackNavigator()

// A sale changes no field of its event.
function keepEvent(database, event) {
  return event
}

export default function EventNavigator({ navigation, route }) {
  const { eventId } = route.params
  const query = useQuery(getEvent, eventId, keepEvent)
  const isDeleted = query.data === null

  useEffect(() => {
    if (isDeleted) navigation.popToTop()
  }, [isDeleted, navigation])

  if (!query.data) {
    return (
      <Screen title="">
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    )
  }

  return (
    <EventProvider event={query.data}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Hub" component={EventTabs} />
        <Stack.Screen name="EditEvent" component={EditEventScreen} />
        <Stack.Screen name="ProductForm" component={ProductFormScreen} />
        <Stack.Screen name="CopyProducts" component={CopyProductsScreen} />
        <Stack.Screen name="ImportStock" component={ImportStockScreen} />
        <Stack.Screen name="Deals" component={DealsScreen} />
        <Stack.Screen name="DealForm" component={DealFormScreen} />
        <Stack.Screen name="SalesHistory" component={SalesHistoryScreen} />
        <Stack.Screen name="CashMovement" component={CashMovementScreen} />
        <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
        <Stack.Screen name="Closeout" component={CloseoutScreen} />
        <Stack.Screen name="FinalCount" component={FinalCountScreen} />
      </Stack.Navigator>
    </EventProvider>
  )
}
