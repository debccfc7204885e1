// Chooses the source event and the opening quantities, previews the copy and runs it.
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import Button from '../../../components/Button'
import Card from '../../../components/Card'
import Field from '../../../components/Field'
import FormScreen from '../../../components/FormScreen'
import QueryBoundary from '../../../components/QueryBoundary'
import { useEvent } from '../../../context/EventContext'
import { useSnackbar } from '../../../context/SnackbarContext'
import { copyProducts } from '../../../database/stockTransferRepository'
import { listVariants } from '../../../database/variantRepository'
import { partitionStockRows } from '../../../domain/stock'
import { formatCount, formatInteger } from '../../../domain/text'
import { useMutation } from '../../../hooks/useMutation'
import { useQuery } from '../../../hooks/useQuery'
import CopyPreview from './CopyPreview'
import RadioRow from './RadioRow'
import SourceEventField from './SourceEventField'

const QTY_MODES = [
  { value: 'leftover', title: 'What was left', subtitle: 'The stock you took home' },
  { value: 'opening', title: 'The same opening quantities', subtitle: 'You have restocked since' },
  { value: 'zero', title: 'Zero', subtitle: 'You will count it later' },
]

function partitionVariants(sourceVariants, targetVariants) {
  const rows = sourceVariants.map((variant) => ({ ...variant, variantLabel: variant.label }))
  return partitionStockRows(rows, targetVariants)
}

function describeResult({ addedCount, skippedCount }) {
  const addedText = `Added ${formatCount(addedCount, 'item')}`
  return skippedCount === 0
    ? addedText
    : `${addedText}, skipped ${formatInteger(skippedCount)} already here`
}

/** events are the possible sources, newest first. */
export default function CopyProductsForm({ title, events, targetVariants }) {
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()
  const { event } = useEvent()
  const [sourceEvent, setSourceEvent] = useState(
    () => events.find(({ status }) => status !== 'planning') ?? events[0],
  )
  const [qtyMode, setQtyMode] = useState('leftover')
  const sourceQuery = useQuery(listVariants, sourceEvent.id)
  const { run, isPending, errorMessage } = useMutation(copyProducts)
  const preview = partitionVariants(sourceQuery.data ?? [], targetVariants)
  const newCount = preview.newRows.length

  async function submitCopy() {
    const { isSaved, value } = await run(event.id, { sourceEventId: sourceEvent.id, qtyMode })
    if (!isSaved) return
    navigation.goBack()
    showSnackbar({ message: describeResult(value), tone: 'success' })
  }

  return (
    <FormScreen
      title={title}
      errorMessage={errorMessage}
      footer={
        <Button
          label={newCount > 0 ? `Copy ${formatCount(newCount, 'item')}` : 'Copy'}
          icon="copy"
          isDisabled={newCount === 0}
          isPending={isPending}
          onPress={submitCopy}
        />
      }
    >
      <SourceEventField events={events} value={sourceEvent} onChange={setSourceEvent} />
      <QueryBoundary query={sourceQuery}>
        {() => <CopyPreview sourceEvent={sourceEvent} {...preview} />}
      </QueryBoundary>
      <Field label="Open with">
        <Card role="radiogroup" aria-label="Open with">
          {QTY_MODES.map(({ value, ...texts }) => (
            <RadioRow
              key={value}
              {...texts}
              isSelected={value === qtyMode}
              onPress={() => setQtyMode(value)}
            />
          ))}
        </Card>
      </Field>
    </FormScreen>
  )
}
