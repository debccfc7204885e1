// The first row of a ticket's body: the bills to hand back, or the items when there is no change.
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import BillList from '../../components/BillList'
import { useEvent } from '../../context/EventContext'
import { describeHandBack, describeLines } from './sellText'

export default function SaleSummary({ changeCounts, lines }) {
  const { money } = useEvent()
  const handBackText = describeHandBack(changeCounts, money)
  return handBackText ? (
    <View accessible aria-label={handBackText} style={styles.summary}>
      <BillList counts={changeCounts} money={money} size="large" />
    </View>
  ) : (
    <AppText variant="detail" tone="secondary" numberOfLines={2} style={styles.summary}>
      {describeLines(lines)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
})
