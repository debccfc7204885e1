// The buttons that export the event's records as CSV or as a backup.
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import CsvExportButton from '../../components/CsvExportButton'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { useBackupExport } from '../../hooks/useBackupExport'

export default function DataExportButtons() {
  const { event } = useEvent()
  const { exportBackup, isPending } = useBackupExport()
  return (
    <View style={styles.row}>
      <CsvExportButton eventIds={[event.id]} title={event.name} style={styles.button} />
      <Button
        label="Back up"
        variant="secondary"
        isPending={isPending}
        onPress={() => exportBackup(event.id)}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
})
