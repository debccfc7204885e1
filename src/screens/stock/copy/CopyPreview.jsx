// Says what a copy will add and skip, and what a price becomes in another currency.
import Notice from '../../../components/Notice'
import { useEvent } from '../../../context/EventContext'
import { createMoneyFormat } from '../../../domain/moneyFormat'
import { getVariantName } from '../../../domain/stock'
import { formatCount, formatInteger } from '../../../domain/text'

export default function CopyPreview({ sourceEvent, newRows, existingRows }) {
  const { event, money } = useEvent()

  if (newRows.length === 0) {
    const reason =
      existingRows.length === 0
        ? 'That event has no products.'
        : 'Everything from that event is already here.'
    return <Notice title="Nothing to copy" message={`${reason} Choose another event.`} />
  }

  const example = newRows.find((row) => row.price > 0) ?? newRows[0]
  const sourcePrice = createMoneyFormat(sourceEvent).formatMoney(example.price)
  const skippedText =
    existingRows.length > 0
      ? ` ${formatInteger(existingRows.length)} already here will be skipped.`
      : ''

  return (
    <>
      {sourceEvent.currency !== event.currency && (
        <Notice
          tone="warning"
          title={`Prices are not converted from ${sourceEvent.currency} to ${event.currency}`}
          message={`${getVariantName(example)} at ${sourcePrice} becomes ${money.formatMoney(example.price)}. Check every price, cost and deal after copying.`}
        />
      )}
      <Notice
        icon="package"
        message={`${formatCount(newRows.length, 'item')} will be added, with prices, photos and deals.${skippedText}`}
      />
    </>
  )
}
