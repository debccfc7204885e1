// The root stack: screens that belong to no single event.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTheme } from '../context/ThemeContext'
import RestoreScreen from '../screens/data/RestoreScreen'
import EventsScreen from '../screens/events/EventsScreen'
import NewEventScreen from '../screens/events/NewEventScreen'
import GuideScreen from '../screens/guide/GuideScreen'
import PlateScreen from '../screens/guide/PlateScreen'
import EventDefaultsScreen from '../screens/settings/EventDefaultsScreen'
import SettingsScreen from '../screens/settings/SettingsScreen'
import YearScreen from '../screens/year/YearScreen'
import EventNavigator from './EventNavigator'
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions'

const Stack = createNativeStackNavigator()

export default function RootNavigator() {
  const { colors, isDark } = useTheme()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen name="NewEvent" component={NewEventScreen} />
        <Stack.Screen name="Event" component={EventNavigator} />
        <Stack.Screen name="Year" component={YearScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Plate" component={PlateScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="EventDefaults" component={EventDefaultsScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
