// Says whether the final count is missing, out of date or done, and leads to it.
import { useNavigation } from '@react-navigation/native'
import Notice from '../../components/Notice'
import { useEvent } from '../../context/EventContext'
import { formatTime, formatWeekdayDate } from '../../domain/dates'
import { describeActivityAfterFinalCount } from '../../domain/figureText'

function getOpenEventNotice(drawer) {
  if (drawer.finalCount === null) {
    return {
      icon: 'inbox',
      title: 'Final count',
      message: 'Count the cash box once more to see whether it matches your sales.',
      actionLabel: 'Count the drawer',
    }
  }
  const activityText = describeActivityAfterFinalCount(drawer)
  if (activityText) return { tone: 'warning', message: activityText, actionLabel: 'Count again' }
  const { localDate, localTime } = drawer.finalCount
  const message = `Drawer counted on ${formatWeekdayDate(localDate)} at ${formatTime(localTime)}.`
  return { tone: 'success', message, actionLabel: 'Count again' }
}

/** Renders nothing when drawer is null: with no float there is nothing to count against. */
export default function FinalCountNotice({ drawer }) {
  const navigation = useNavigation()
  const { isClosed } = useEvent()
  if (drawer === null) return null
  if (isClosed) return <Notice tone="warning" message={describeActivityAfterFinalCount(drawer)} />
  return (
    <Notice {...getOpenEventNotice(drawer)} onAction={() => navigation.navigate('FinalCount')} />
  )
}
