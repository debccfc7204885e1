// An open event in the Events list, with its net so far and a Sell button.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import FitText from '../../components/FitText'
import PressableScale from '../../components/PressableScale'
import StatusBadge from '../../components/StatusBadge'
import Ticket from '../../components/Ticket'
import { SPACING } from '../../constants/theme'
import { describeEventDay } from '../../domain/dates'
import { summarizeEvent } from './eventSummary'

function describeProgress(event, today) {
  if (today < event.startDate) return 'Float counted in'
  return today > event.endDate ? 'Ready to close out' : describeEventDay(event, today)
}

/** onOpen(tabName) opens the event on that tab. */
export default function EventTicket({ event, today, onOpen }) {
  const { subtitle, netText, netTone } = summarizeEvent(event)
  const progress = describeProgress(event, today)

  const head = (
    <PressableScale
      aria-label={`${event.name}, ${subtitle}, open, ${progress}`}
      pressedScale={0.98}
      onPress={() => onOpen()}
      style={styles.headContent}
    >
      <View style={styles.status}>
        <StatusBadge status={event.status} />
        <AppText variant="captionStrong">{progress}</AppText>
      </View>
      <AppText variant="title" numberOfLines={3}>
        {event.name}
      </AppText>
      <AppText variant="captionStrong" numberOfLines={2}>
        {subtitle}
      </AppText>
    </PressableScale>
  )

  return (
    <Ticket head={head} headStyle={styles.head} bodyStyle={styles.body} style={styles.ticket}>
      <PressableScale
        aria-label={`Net so far, ${netText}`}
        pressedScale={0.98}
        onPress={() => onOpen('Numbers')}
        style={styles.net}
      >
        <AppText variant="overline" tone="secondary">
          Net so far
        </AppText>
        <FitText variant="screenTitle" fontSize={28} tone={netTone}>
          {netText}
        </FitText>
      </PressableScale>
      <Button
        label="Sell"
        aria-label={`Sell at ${event.name}`}
        icon="tag"
        onPress={() => onOpen('Sell')}
        style={styles.sell}
      />
    </Ticket>
  )
}

const styles = StyleSheet.create({
  ticket: { marginBottom: SPACING.xs },
  head: { padding: 0 },
  headContent: { gap: SPACING.sm, padding: SPACING.lg + 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + 2,
    paddingVertical: SPACING.lg,
  },
  net: { flex: 1 },
  sell: { paddingHorizontal: SPACING.lg + 4 },
})
