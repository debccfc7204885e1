// Runs Suggest restock and reports how many items it added.
import { useEvent } from '../../context/EventContext'
import { useSnackbar } from '../../context/SnackbarContext'
import { suggestRestock } from '../../database/queueRepository'
import { formatCount } from '../../domain/text'
import { useAction } from '../../hooks/useMutation'

export function useSuggestRestock() {
  const { event } = useEvent()
  const showSnackbar = useSnackbar()
  const runSuggest = useAction(suggestRestock)

  return async function addSuggestions() {
    const { isSaved, value: addedCount } = await runSuggest(event.id)
    if (!isSaved) return
    showSnackbar(
      addedCount === 0
        ? { message: 'Nothing to add: no new items are running low' }
        : { message: `Added ${formatCount(addedCount, 'item')} to Restock`, tone: 'success' },
    )
  }
}
