// App-wide settings, the vendor's data, and notes about the app.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import ListRow from '../../components/ListRow'
import Screen from '../../components/Screen'
import SectionHeader from '../../components/SectionHeader'
import SegmentedControl from '../../components/SegmentedControl'
import ToggleRow from '../../components/ToggleRow'
import { getCurrency } from '../../constants/currencies'
import { SPACING } from '../../constants/theme'
import { useServices } from '../../context/ServicesContext'
import { useSettings } from '../../context/SettingsContext'
import { createMoneyFormat } from '../../domain/moneyFormat'
import { listPaymentLabels } from '../../domain/payment'
import { useEventDefaults } from '../../hooks/useEventDefaults'
import { useAction } from '../../hooks/useMutation'
import DataSection from './DataSection'
import SettingsSection from './SettingsSection'

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

function describeDefaults(defaults) {
  const { currency, denominations } = defaults
  const money = createMoneyFormat({ currency, currencyExponent: getCurrency(currency).exponent })
  const cashText = [currency, ...denominations.map(money.formatDenomination)].join(' · ')
  return `${cashText}\n${listPaymentLabels(defaults).join(' · ')}`
}

export default function SettingsScreen({ navigation }) {
  const { appVersion } = useServices()
  const { settings, updateSettings } = useSettings()
  const defaults = useEventDefaults()
  const saveSettings = useAction((database, changes) => updateSettings(changes))

  return (
    <Screen isScrollable title="Settings" contentStyle={styles.content}>
      <SettingsSection title="At the table">
        <ListRow
          icon="dollar-sign"
          title="Event defaults"
          subtitle={describeDefaults(defaults)}
          onPress={() => navigation.navigate('EventDefaults')}
        />
        <ToggleRow
          icon="check-circle"
          title="Confirm each sale"
          subtitle="One more tap before it is recorded"
          value={settings.confirmsEachSale}
          onChange={(confirmsEachSale) => saveSettings({ confirmsEachSale })}
        />
      </SettingsSection>

      <View style={styles.theme}>
        <SectionHeader title="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.themeMode}
          onChange={(themeMode) => saveSettings({ themeMode })}
        />
      </View>

      <DataSection />

      <SettingsSection title="About">
        <ListRow
          icon="shield"
          title="Private by design"
          subtitle="Alley Desk has no account, ads or tracking, and sends nothing. An iPhone’s own device backup may hold a copy of your records."
        />
        <ListRow
          icon="archive"
          title="A fresh start"
          subtitle="This version imports no data from earlier versions of the app."
        />
      </SettingsSection>

      <AppText variant="caption" tone="secondary" align="center">
        {`Alley Desk ${appVersion}`}
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  theme: { gap: SPACING.xs },
})
