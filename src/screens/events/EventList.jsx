// The events as tickets and cards, under a floating button that creates one.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import AppList from '../../components/AppList'
import IconButton from '../../components/IconButton'
import ListRow from '../../components/ListRow'
import SectionHeader from '../../components/SectionHeader'
import { SPACING } from '../../constants/theme'
import { useStyles } from '../../hooks/useStyles'
import { useToday } from '../../hooks/useToday'
import EventCard from './EventCard'
import { buildEventListRows } from './eventListRows'
import EventTicket from './EventTicket'

const YEAR_LINK_LABEL = 'Year in numbers'
const CREATE_BUTTON_SIZE = 58

export default function EventList({ events }) {
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const today = useToday()

  function openEvent({ id }, tabName) {
    const tabParams = tabName && { screen: 'Hub', params: { screen: tabName } }
    navigation.navigate('Event', { eventId: id, ...tabParams })
  }

  function openYear() {
    navigation.navigate('Year')
  }

  function renderRow({ item: { type, event, title, hasYearLink } }) {
    switch (type) {
      case 'ticket':
        return (
          <EventTicket
            event={event}
            today={today}
            onOpen={(tabName) => openEvent(event, tabName)}
          />
        )
      case 'card':
        return <EventCard event={event} onPress={() => openEvent(event)} />
      case 'yearLink':
        return <ListRow icon="bar-chart-2" title={YEAR_LINK_LABEL} onPress={openYear} />
      default:
        return (
          <SectionHeader
            title={title}
            actionLabel={hasYearLink ? YEAR_LINK_LABEL : null}
            onAction={openYear}
          />
        )
    }
  }

  return (
    <>
      <AppList
        data={buildEventListRows(events, today)}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
      />
      <IconButton
        variant="primary"
        icon="plus"
        label="New event"
        size={CREATE_BUTTON_SIZE}
        iconSize={26}
        isRound
        onPress={() => navigation.navigate('NewEvent')}
        style={styles.createButton}
      />
    </>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { paddingTop: SPACING.xs, paddingBottom: CREATE_BUTTON_SIZE + SPACING.xxl },
    createButton: {
      position: 'absolute',
      right: SPACING.lg,
      bottom: SPACING.lg,
      boxShadow: `0 4px 12px ${colors.shadow}`,
    },
  })
