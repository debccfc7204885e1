// The stack of one event. Route params: eventId.
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'
import QueryBoundary from '../components/QueryBoundary'
import Screen from '../components/Screen'
import { EventProvider } from '../context/EventContext'
import { getEvent } from '../database/eventRepository'
import { useQuery } from '../hooks/useQuery'
import EventTabs from './EventTabs'
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions'

const Stack = createNativeStackNavigator()

const SCREEN_LOADERS = {
  EditEvent: () => require('../screens/events/EditEventScreen').default,
  ProductForm: () => require('../screens/stock/ProductFormScreen').default,
  CopyProducts: () => require('../screens/stock/CopyProductsScreen').default,
  ImportStock: () => require('../screens/data/ImportStockScreen').default,
  Deals: () => require('../screens/stock/DealsScreen').default,
  DealForm: () => require('../screens/stock/DealFormScreen').default,
  SalesHistory: () => require('../screens/history/SalesHistoryScreen').default,
  CashMovement: () => require('../screens/cash/CashMovementScreen').default,
  ExpenseForm: () => require('../screens/expenses/ExpenseFormScreen').default,
  Closeout: () => require('../screens/closeout/CloseoutScreen').default,
  FinalCount: () => require('../screens/cash/FinalCountScreen').default,
}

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
        {Object.entries(SCREEN_LOADERS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </EventProvider>
  )
}
