// The summary ticket: net on the head, and what makes it up on the body.
import { Fragment } from 'react'
import { StyleSheet } from 'react-native'
import AmountRows from '../../components/AmountRows'
import AppText from '../../components/AppText'
import Divider from '../../components/Divider'
import FitText from '../../components/FitText'
import Ticket from '../../components/Ticket'
import ValueRow from '../../components/ValueRow'
import { SPACING } from '../../constants/theme'
import { useEvent } from '../../context/EventContext'
import { formatDateRange } from '../../domain/dates'
import {
  describeMargin,
  formatOptionalAmount,
  listCostRows,
  listDrawerRows,
  listRevenueRows,
  listTipRows,
  listWriteOffRows,
} from '../../domain/figureText'
import { formatPercent } from '../../domain/moneyFormat'

export default function CloseoutTicket({ figures }) {
  const { event, money } = useEvent()
  const rowGroups = [
    [...listRevenueRows(figures), ...listCostRows(figures)],
    listDrawerRows(figures.drawer),
    [...listTipRows(figures), ...listWriteOffRows(figures)],
  ].filter((rows) => rows.length > 0)

  const head = (
    <>
      <AppText variant="overline" tone="secondary" align="center">
        {event.name} · {formatDateRange(event)}
      </AppText>
      <FitText variant="display" align="center">
        {money.formatSignedMoney(figures.net)}
      </FitText>
      <AppText variant="label" align="center">
        Net · {describeMargin(figures.margin)}
      </AppText>
    </>
  )

  return (
    <Ticket head={head} headStyle={styles.head}>
      {rowGroups.map((rows, index) => (
        <Fragment key={index}>
          <AmountRows rows={rows} money={money} />
          <Divider style={styles.divider} />
        </Fragment>
      ))}
      <ValueRow label="Sell-through" value={formatPercent(figures.sellThrough)} />
      <ValueRow
        label="Net per hour"
        value={formatOptionalAmount(figures.netPerHour, money.formatAmount)}
      />
    </Ticket>
  )
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  divider: { marginVertical: SPACING.xs },
})
