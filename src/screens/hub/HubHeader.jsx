// The header above an event's tabs: its name and status, the guide and Close out.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import PressableScale from '../../components/PressableScale'
import StatusBadge from '../../components/StatusBadge'
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { describeEventDay } from '../../domain/dates'
import { useLayout } from '../../hooks/useLayout'
import { useToday } from '../../hooks/useToday'

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 }

export default function HubHeader() {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { event, isClosed } = useEvent()
  const { isNarrow } = useLayout()
  const dayText = describeEventDay(event, useToday())
  const insetStyle = { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }

  return (
    <View style={[styles.header, insetStyle]}>
      <IconButton
        icon="chevron-left"
        iconSize={26}
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <PressableScale
        aria-label={`${event.name}, ${event.status}, ${dayText}. Event details`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('EditEvent')}
        style={styles.titles}
      >
        <View style={styles.row}>
          <AppText variant={isNarrow ? 'action' : 'header'} style={styles.text} {...LINE_PROPS}>
            {event.name}
          </AppText>
          <Icon name="chevron-down" size={14} tone="secondary" />
        </View>
        <View style={styles.row}>
          <StatusBadge status={event.status} />
          <AppText variant="caption" tone="secondary" style={styles.text} {...LINE_PROPS}>
            {dayText}
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon="book-open"
        label="Guide"
        tone="secondary"
        onPress={() => navigation.navigate('Guide')}
      />
      <Button
        variant="secondary"
        size="small"
        label={isClosed ? 'Report' : 'Close out'}
        onPress={() => navigation.navigate('Closeout')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingRight: SPACING.lg,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
})
