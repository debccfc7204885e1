// Adds stock from a spreadsheet file or pasted rows, after a preview.
import { useState } from 'react'

import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { importStock } from '../../database/stockTransferRepository'
import { listVariants } from '../../database/variantRepository'
import { formatCount } from '../../domain/text'
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import { useMutation } from '../../hooks/useMutation'
import { useQuery } from '../../hooks/useQuery'
import ColumnMappingForm from './ColumnMappingForm'
import FileRefusal from './FileRefusal'
import PasteForm from './PasteForm'
import ProgressPanel from './ProgressPanel'
import StockPreview from './StockPreview'
import { useStockImport } from './useStockImport'

const TITLES_BY_STEP = { paste: 'Paste rows', columns: 'Which column is which?' }
const STEPS_WITH_PREVIOUS = ['paste', 'columns', 'preview']

export default function ImportStockScreen() {
  const { event } = useEvent()
  const showSnackbar = useSnackbar()
  const variantsQuery = useQuery(listVariants, event.id)
  const mutation = useMutation(importStock)
  const [pastedText, setPastedText] = useState('')
  const { leaveScreen } = useDiscardGuard(pastedText.trim() !== '')
  const { step, ...actions } = useStockImport()

  async function importRows(rows) {
    const { isSaved, value } = await mutation.run(event.id, rows)
    if (!isSaved) return
    showSnackbar({ message: `Added ${formatCount(value.addedCount, 'variant')}`, tone: 'success' })
    leaveScreen()
  }

  function showPreviousStep() {
    mutation.clearError()
    actions.showPreviousStep()
  }

  const onBack = STEPS_WITH_PREVIOUS.includes(step.name) ? showPreviousStep : undefined
  useAndroidBackButton(onBack)

  function renderStep() {
    const pasteProps = { secondaryLabel: 'Paste rows', onSecondary: actions.startPasting }
    switch (step.name) {
      case 'reading':
        return <ProgressPanel title="Reading the rows" />
      case 'refused':
        return (
          <FileRefusal refusal={step.refusal} onChooseFile={actions.chooseFile} {...pasteProps} />
        )
      case 'paste':
        return (
          <PasteForm
            text={pastedText}
            errorMessage={step.errorMessage}
            onChangeText={setPastedText}
            onSubmit={() => actions.parseText(pastedText)}
          />
        )
      case 'columns':
        return (
          <ColumnMappingForm
            columns={step.result.columns}
            initialMapping={step.result.columnMapping}
            question={step.question}
            onSubmit={actions.applyColumns}
          />
        )
      case 'preview':
        return (
          <QueryBoundary query={variantsQuery}>
            {(variants) => (
              <StockPreview
                result={step.result}
                variants={variants}
                isSaving={mutation.isPending}
                errorMessage={mutation.errorMessage}
                onEditColumns={actions.editColumns}
                onImport={importRows}
              />
            )}
          </QueryBoundary>
        )
      default:
        return (
          <EmptyState
            icons={['grid', 'download', 'package']}
            title="Skip the typing"
            message="Choose a CSV file from Square, Shopify, Etsy or your own spreadsheet. You will see every row before anything is added."
            actionLabel="Choose a file"
            actionIcon="folder"
            onAction={actions.chooseFile}
            {...pasteProps}
          />
        )
    }
  }

  return (
    <Screen title={TITLES_BY_STEP[step.name] ?? 'Import stock'} onBack={onBack}>
      {renderStep()}
    </Screen>
  )
}
