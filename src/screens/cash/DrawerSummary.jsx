// The top of the Cash tab: the total, the actions, the pieces and the change they can make.
import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import AppText from '../../components/AppText'
import Button from '../../components/Button'
import DifferenceBadge from '../../components/DifferenceBadge'
import Notice from '../../components/Notice'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatTime, formatWeekdayDate } from '../../domain/dates'
import { listPieces, sumCounts } from '../../domain/denominationCounts'
import { useToday } from '../../hooks/useToday'
import CashActions from './CashActions'
import ChangeCapacityCard from './ChangeCapacityCard'
import DrawerGrid from './DrawerGrid'
import TotalCard from './TotalCard'

export default function DrawerSummary({ cashData, onRecount }) {
  const navigation = useNavigation()
  const { money, isClosed } = useEvent()
  const today = useToday()
  const { drawerCounts, typicalTotal, floatCounts, prices, hasSales } = cashData
  const latestCount = floatCounts.at(-1)
  const countTime =
    latestCount.localDate === today
      ? formatTime(latestCount.localTime)
      : formatWeekdayDate(latestCount.localDate)
  const hasNegativeCount = listPieces(drawerCounts).some(({ count }) => count < 0)
  const hasStock = prices.length > 0

  return (
    <View style={styles.summary}>
      <TotalCard
        label="In the drawer"
        amountText={money.formatMoney(sumCounts(drawerCounts))}
        caption={`Last count ${countTime}`}
        badge={
          latestCount.kind !== 'opening' && (
            <DifferenceBadge difference={latestCount.difference} money={money} />
          )
        }
      />
      {isClosed && (
        <Notice
          icon="lock"
          message="This event is closed. Reopen it from Report to change its cash."
        />
      )}
      {!isClosed && !hasSales && (
        <Notice
          tone="success"
          message={`Your float is counted in. ${hasStock ? 'You are ready to sell.' : 'Next, add what you sell.'}`}
          actionLabel={hasStock ? 'Start selling' : 'Add stock'}
          onAction={() => navigation.navigate(hasStock ? 'Sell' : 'Stock')}
        />
      )}
      {!isClosed && hasNegativeCount && (
        <Notice
          tone="danger"
          message="More went out than the drawer was known to hold. A recount puts it right."
          actionLabel="Recount now"
          onAction={onRecount}
        />
      )}
      {!isClosed && <CashActions onRecount={onRecount} />}
      <DrawerGrid drawerCounts={drawerCounts} />
      {!isClosed && typicalTotal !== null && (
        <ChangeCapacityCard drawerCounts={drawerCounts} typicalTotal={typicalTotal} />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="header" style={styles.title}>
          Timeline
        </AppText>
        <Button
          variant="text"
          label="Sales history"
          onPress={() => navigation.navigate('SalesHistory')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
})
