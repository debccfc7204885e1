// The root stack: screens that belong to no single event.
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTheme } from '../context/ThemeContext'
import EventsScreen from '../screens/events/EventsScreen'
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions'

const Stack = createNativeStackNavigator()

// A screen's modules are evaluated when it is first shown, which keeps them out of the launch.
const SCREEN_LOADERS = {
  NewEvent: () => require('../screens/events/NewEventScreen').default,
  Event: () => require('./EventNavigator').default,
  Year: () => require('../screens/year/YearScreen').default,
  Guide: () => require('../screens/guide/GuideScreen').default,
  Plate: () => require('../screens/guide/PlateScreen').default,
  Settings: () => require('../screens/settings/SettingsScreen').default,
  EventDefaults: () => require('../screens/settings/EventDefaultsScreen').default,
  Restore: () => require('../screens/data/RestoreScreen').default,
}

export default function RootNavigator() {
  const { colors, isDark } = useTheme()
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Events" component={EventsScreen} />
        {Object.entries(SCREEN_LOADERS).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
