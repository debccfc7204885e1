// The head of the stock list: the next step or the read-only note, the totals and the Deals link.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import AppText from '../../components/AppText'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { joinDetails } from '../../domain/text'
import SetupSteps from './SetupSteps'
import { describeStock } from './stockText'

export default function StockSummary({ stock }) {
  const navigation = useNavigation()
  const { event, isClosed } = useEvent()
  return (
    <View>
      {event.status === 'planning' && (
        <View style={styles.note}>
          <SetupSteps currentIndex={1} onPress={() => navigation.navigate('Cash')} />
        </View>
      )}
      {isClosed && (
        <Notice
          icon="lock"
          message="This event is closed. Reopen it from Report to change stock."
          style={styles.note}
        />
      )}
      <View style={styles.totals}>
        <AppText variant="caption" tone="secondary" style={styles.text}>
          {describeStock(stock)}
        </AppText>
        <Button
          variant="text"
          label={joinDetails(['Deals', stock.deals.length])}
          onPress={() => navigation.navigate('Deals')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.sm },
  totals: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
})
