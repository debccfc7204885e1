// What a backup holds, and the button that restores it.
import { StyleSheet, View } from 'react-native'

import AppList from '../../components/AppList'
import Notice from '../../components/Notice'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'
import { sumBy } from '../../domain/collections'
import { formatDate, formatTime, toLocalDate, toLocalTime } from '../../domain/dates'
import { formatCount, joinDetails } from '../../domain/text'
import BackupEventCard from './BackupEventCard'
import { listRestoreEntries } from './restorePlan'
import StepFooter from './StepFooter'
import SummaryCard from './SummaryCard'

function describeCreation({ createdAt }) {
  const date = new Date(createdAt)
  return `Made ${formatDate(toLocalDate(date))} · ${formatTime(toLocalTime(date))}`
}

function describeContent({ events, photos, settings }) {
  const saleCount = sumBy(events, ({ sales }) => sales.length)
  const parts = [
    formatCount(saleCount, 'sale'),
    photos.length > 0 && formatCount(photos.length, 'photo'),
    settings && 'your settings',
  ]
  return joinDetails(parts)
}

function describeSideEffects({ settings }) {
  const settingsText = settings ? 'Your settings are replaced too. ' : ''
  return `${settingsText}Events that are not in the backup stay as they are.`
}

export default function BackupPreview({
  backup,
  storedEvents,
  errorMessage,
  onChooseFile,
  onRestore,
}) {
  const entries = listRestoreEntries(backup, storedEvents)
  return (
    <>
      <AppList
        data={entries}
        renderItem={({ item }) => <BackupEventCard entry={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SummaryCard
              overline={describeCreation(backup)}
              figure={formatCount(entries.length, 'event')}
              detail={describeContent(backup)}
            />
            <SectionHeader
              title="In this backup"
              actionLabel="Other file"
              onAction={onChooseFile}
            />
          </View>
        }
        ListFooterComponent={<Notice message={describeSideEffects(backup)} style={styles.notice} />}
      />
      <StepFooter label="Restore" errorMessage={errorMessage} onPress={() => onRestore(entries)} />
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  notice: { marginTop: SPACING.md },
})
