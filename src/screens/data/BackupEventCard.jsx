// One event of a backup, and how it compares with the phone's copy.
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import { SPACING } from '../../constants/theme'
import { formatDate } from '../../domain/dates'
import { formatCount } from '../../domain/text'

export default function BackupEventCard({ entry: { eventData, storedEvent, salesAtRisk } }) {
  const { event, sales, variants } = eventData
  const details = [
    formatDate(event.startDate),
    formatCount(sales.length, 'sale'),
    formatCount(variants.length, 'variant'),
  ]
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.text}>
          {event.name}
        </AppText>
        {storedEvent ? (
          <Badge label="Already here" hue="amber" />
        ) : (
          <Badge label="New" hue="green" />
        )}
      </View>
      <AppText variant="caption" tone="secondary">
        {details.join(' · ')}
      </AppText>
      {salesAtRisk ? (
        <View style={styles.row}>
          <Icon name="alert-triangle" size={14} tone="warning" />
          <AppText variant="captionStrong" tone="warning" style={styles.text}>
            This phone has {salesAtRisk}
          </AppText>
        </View>
      ) : null}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
})
