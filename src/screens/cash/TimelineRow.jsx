// One count, cash movement or group of cash sales in the drawer's timeline.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import HueTile from '../../components/HueTile'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { describeTimelineEntry } from './timelineText'

export default function TimelineRow({ entry, onPress }) {
  const { money } = useEvent()
  const { icon, hue, title, subtitle, amountText, badge } = describeTimelineEntry(entry, money)
  const isOpening = entry.kind === 'opening'
  const statusText =
    badge?.label ?? (isOpening ? null : `Drawer ${money.formatAmount(entry.balance)}`)

  return (
    <Card
      aria-label={[title, subtitle, amountText, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <HueTile hue={entry.isVoided ? 'slate' : hue} icon={icon} size={40} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" tone={entry.isVoided ? 'secondary' : 'default'}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AppText
          variant="amount"
          tone={entry.isVoided ? 'secondary' : 'default'}
          isTabular
          style={entry.isVoided && styles.voided}
        >
          {amountText}
        </AppText>
        {badge && <Badge {...badge} />}
        {!badge && statusText && (
          <AppText variant="caption" tone="secondary" align="right" isTabular>
            {statusText}
          </AppText>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  voided: { textDecorationLine: 'line-through' },
})
