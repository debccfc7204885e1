// The scrolling figures of one year, a section per currency, and its CSV export.
import { ScrollView, StyleSheet } from 'react-native'
import CsvExportButton from '../../components/CsvExportButton'
import { SPACING } from '../../constants/theme'
import CurrencySection from './CurrencySection'

export default function YearFigures({ year, summaries }) {
  const eventIds = summaries.flatMap((summary) => summary.events.map((event) => event.id))
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {summaries.map((summary) => (
        <CurrencySection
          key={summary.id}
          year={year}
          summary={summary}
          hasHeading={summaries.length > 1}
        />
      ))}
      <CsvExportButton
        eventIds={eventIds}
        title={`Alley Desk ${year}`}
        label={`Export ${year} as CSV`}
        icon="share"
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.xl },
})
