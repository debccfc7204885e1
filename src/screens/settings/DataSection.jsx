// The settings rows that back up, restore and erase the vendor's records.
import { useNavigation } from '@react-navigation/native'
import { ActivityIndicator } from 'react-native'
import ListRow from '../../components/ListRow'
import { useTheme } from '../../context/ThemeContext'
import { useBackupExport } from '../../hooks/useBackupExport'
import SettingsSection from './SettingsSection'
import { useEraseAllData } from './useEraseAllData'

export default function DataSection() {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const { exportBackup, isPending: isExporting } = useBackupExport()
  const { eraseAllData, isErasing } = useEraseAllData(exportBackup)
  const isBusy = isExporting || isErasing
  const spinner = <ActivityIndicator aria-hidden color={colors.textSecondary} />

  return (
    <SettingsSection title="Your data">
      <ListRow
        icon="share"
        title="Back up everything"
        subtitle="One file with all your events, to keep where you like"
        trailing={isExporting && spinner}
        hasChevron={false}
        isDisabled={isBusy}
        onPress={() => exportBackup()}
      />
      <ListRow
        icon="download"
        title="Restore a backup"
        subtitle="See what a file holds before anything changes"
        isDisabled={isBusy}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon="trash-2"
        title="Erase all data"
        trailing={isErasing && spinner}
        hasChevron={false}
        isDestructive
        isDisabled={isBusy}
        onPress={eraseAllData}
      />
    </SettingsSection>
  )
}
