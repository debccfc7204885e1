// Lists the write-offs of the event, or of one variant, and removes one that was a mistake.
import AppList from '../../components/AppList'
import Divider from '../../components/Divider'
import EmptyState from '../../components/EmptyState'
import IconButton from '../../components/IconButton'
import ListRow from '../../components/ListRow'
import QueryBoundary from '../../components/QueryBoundary'
import Sheet from '../../components/Sheet'
import { WRITE_OFF_REASON_LABELS } from '../../constants/recordLabels'
import { useDialog } from '../../context/DialogContext'
import { useEvent } from '../../context/EventContext'
import { deleteWriteOff, listWriteOffs } from '../../database/writeOffRepository'
import { formatWeekdayDate } from '../../domain/dates'
import { getVariantName } from '../../domain/stock'
import { formatInteger, joinDetails } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'
import { useQuery } from '../../hooks/useQuery'

export default function WriteOffListSheet({ variant, onClose }) {
  const { event } = useEvent()
  const query = useQuery(listWriteOffs, event.id)
  const isListed = (writeOff) => !variant || writeOff.variantId === variant.id

  return (
    <Sheet
      title="Write-offs"
      subtitle={variant && getVariantName(variant)}
      isScrollable={false}
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {(writeOffs) => <WriteOffList writeOffs={writeOffs.filter(isListed)} />}
      </QueryBoundary>
    </Sheet>
  )
}

function WriteOffList({ writeOffs }) {
  const { isClosed } = useEvent()
  if (writeOffs.length === 0) {
    return (
      <EmptyState
        icons={['droplet', 'package', 'help-circle']}
        title="Nothing written off"
        message={
          !isClosed && 'If something is damaged or lost, tap it in Stock and choose Write off.'
        }
      />
    )
  }
  return (
    <AppList
      data={writeOffs}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => <WriteOffRow writeOff={item} />}
    />
  )
}

function WriteOffRow({ writeOff }) {
  const { money, isClosed } = useEvent()
  const { confirm } = useDialog()
  const removeWriteOff = useAction(deleteWriteOff)
  const { id, qty, unitCost, reason, localDate } = writeOff
  const title = `${formatInteger(qty)} × ${getVariantName(writeOff)}`

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove this write-off?',
      message: `${title} will be back in stock.`,
      confirmLabel: 'Remove write-off',
    })
    if (isConfirmed) await removeWriteOff(id)
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        WRITE_OFF_REASON_LABELS[reason],
        formatWeekdayDate(localDate),
        `cost ${money.formatAmount(qty * unitCost)}`,
      ])}
      trailing={
        !isClosed && (
          <IconButton
            icon="trash-2"
            tone="secondary"
            label={`Remove ${title}`}
            onPress={confirmRemoval}
          />
        )
      }
    />
  )
}
