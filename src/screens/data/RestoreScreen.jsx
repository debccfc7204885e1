// Restores a backup file after showing what it holds.
import { usePreventRemove } from '@react-navigation/native'

import EmptyState from '../../components/EmptyState'
import QueryBoundary from '../../components/QueryBoundary'
import Screen from '../../components/Screen'
import { useSnackbar } from '../../context/SnackbarContext'
import { listEventSaleSummaries } from '../../database/backupRestore'
import { formatCount } from '../../domain/text'
import { useQuery } from '../../hooks/useQuery'
import BackupPreview from './BackupPreview'
import FileRefusal from './FileRefusal'
import ProgressPanel from './ProgressPanel'
import { useRestore } from './useRestore'

export default function RestoreScreen({ navigation }) {
  const storedEventsQuery = useQuery(listEventSaleSummaries)
  const showSnackbar = useSnackbar()
  const { step, progressRatio, isRestoring, errorMessage, chooseFile, restore } = useRestore()
  usePreventRemove(isRestoring, () => showSnackbar({ message: 'Wait for the restore to finish' }))

  function renderStep() {
    if (isRestoring) return <ProgressPanel title="Restoring" ratio={progressRatio} />
    switch (step.name) {
      case 'reading':
        return <ProgressPanel title="Checking the backup" ratio={progressRatio} />
      case 'refused':
        return <FileRefusal refusal={step.refusal} onChooseFile={chooseFile} />
      case 'preview':
        return (
          <QueryBoundary query={storedEventsQuery}>
            {(storedEvents) => (
              <BackupPreview
                backup={step.backup}
                storedEvents={storedEvents}
                errorMessage={errorMessage}
                onChooseFile={chooseFile}
                onRestore={restore}
              />
            )}
          </QueryBoundary>
        )
      case 'done':
        return (
          <EmptyState
            icons={['calendar', 'check', 'tag']}
            title={`Restored ${formatCount(step.eventCount, 'event')}`}
            message="Stock, sales, cash and expenses are as they were in the backup."
            actionLabel="See your events"
            onAction={() => navigation.popToTop()}
          />
        )
      default:
        return (
          <EmptyState
            icons={['calendar', 'archive', 'tag']}
            title="Bring your events back"
            message="Choose a backup that Alley Desk made. You will see what it holds before anything changes."
            actionLabel="Choose a file"
            actionIcon="folder"
            onAction={chooseFile}
          />
        )
    }
  }

  return <Screen title="Restore a backup">{renderStep()}</Screen>
}
