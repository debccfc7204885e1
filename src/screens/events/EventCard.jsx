// An upcoming or past event in the Events list.
import { format } from 'date-fns/format'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import StatusBadge from '../../components/StatusBadge'
import { SPACING } from '../../constants/theme'
import { parseLocalDate } from '../../domain/dates'
import { summarizeEvent } from './eventSummary'

const MONTH_HUE_CYCLE = ['blue', 'violet', 'amber', 'green', 'cyan', 'pink']

export default function EventCard({ event, onPress }) {
  const { subtitle, netText, netTone } = summarizeEvent(event)
  const startDate = parseLocalDate(event.startDate)

  return (
    <Card
      aria-label={`${event.name}, ${subtitle}, ${event.status}, net ${netText}`}
      onPress={onPress}
      style={styles.card}
    >
      <HueTile
        hue={MONTH_HUE_CYCLE[startDate.getMonth() % MONTH_HUE_CYCLE.length]}
        caption={format(startDate, 'MMM')}
        text={format(startDate, 'd')}
      />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.leadingText}>
            {event.name}
          </AppText>
          <AppText variant="amount" tone={netTone}>
            {netText}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" tone="secondary" numberOfLines={2} style={styles.leadingText}>
            {subtitle}
          </AppText>
          <StatusBadge status={event.status} />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  // A long amount wraps below the name instead of squeezing it.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  leadingText: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
})
