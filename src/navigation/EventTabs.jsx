// The event hub: its header and six tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TYPE_SCALE } from '../constants/theme'
import { useEvent } from '../context/EventContext'
import { useTheme } from '../context/ThemeContext'
import { useLayout } from '../hooks/useLayout'
import { useStyles } from '../hooks/useStyles'
import HubHeader from '../screens/hub/HubHeader'
import TabIcon from './TabIcon'

const Tabs = createBottomTabNavigator()

const TABS = [
  {
    name: 'Stock',
    icon: 'package',
    getComponent: () => require('../screens/stock/StockScreen').default,
  },
  { name: 'Sell', icon: 'tag', getComponent: () => require('../screens/sell/SellScreen').default },
  {
    name: 'Cash',
    icon: 'inbox',
    getComponent: () => require('../screens/cash/CashScreen').default,
  },
  {
    name: 'Expenses',
    icon: 'file-text',
    getComponent: () => require('../screens/expenses/ExpensesScreen').default,
  },
  {
    name: 'Queues',
    icon: 'check-square',
    getComponent: () => require('../screens/queues/QueuesScreen').default,
  },
  {
    name: 'Numbers',
    icon: 'bar-chart-2',
    getComponent: () => require('../screens/numbers/NumbersScreen').default,
  },
]
const INITIAL_TAB_BY_STATUS = { planning: 'Stock', open: 'Sell', closed: 'Numbers' }
const STACKED_BAR_HEIGHT = 56
const INLINE_BAR_HEIGHT = 48

export default function EventTabs() {
  const { event } = useEvent()
  const { colors } = useTheme()
  const { isWide } = useLayout()
  const insets = useSafeAreaInsets()
  const styles = useStyles(createStyles)
  const barHeight = (isWide ? INLINE_BAR_HEIGHT : STACKED_BAR_HEIGHT) + insets.bottom

  return (
    <View style={styles.hub}>
      <HubHeader />
      <Tabs.Navigator
        initialRouteName={INITIAL_TAB_BY_STATUS[event.status]}
        backBehavior="none"
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.positive,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
          tabBarLabelStyle: isWide ? styles.inlineLabel : styles.stackedLabel,
          tabBarIconStyle: styles.icon,
          tabBarStyle: [styles.bar, { height: barHeight }],
        }}
      >
        {TABS.map(({ name, icon, getComponent }) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{
              tabBarButtonTestID: `tab-${name}`,
              tabBarIcon: ({ color, focused }) => (
                <TabIcon name={icon} color={color} isSelected={focused} />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    hub: { flex: 1, backgroundColor: colors.page },
    bar: { backgroundColor: colors.panel, borderColor: colors.border, elevation: 0 },
    icon: { width: 48, height: 28 },
    // The negative margin cancels the tab's padding, so "Expenses" fits six tabs in 320 points.
    stackedLabel: {
      ...TYPE_SCALE.micro,
      fontWeight: 'normal',
      marginTop: 2,
      marginHorizontal: -5,
      maxWidth: 64,
    },
    inlineLabel: { ...TYPE_SCALE.label, fontWeight: 'normal', marginEnd: -5 },
  })
