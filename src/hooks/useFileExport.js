// Builds a text file and opens the share sheet, reporting progress and failure in the snackbar.
import { useRef, useState } from 'react'
import { useDatabase } from '../context/DatabaseContext'
import { useServices } from '../context/ServicesContext'
import { useSnackbar } from '../context/SnackbarContext'
import { formatPercent } from '../domain/moneyFormat'
import { RuleError } from '../domain/RuleError'

// Each message is announced by screen readers, and quick exports need none.
const PROGRESS_INTERVAL_MS = 1000

function createProgressMessages(showSnackbar, noun) {
  let lastMessageTime = Date.now()
  let isVisible = false

  function show(ratio) {
    if (Date.now() - lastMessageTime < PROGRESS_INTERVAL_MS) return
    lastMessageTime = Date.now()
    isVisible = true
    showSnackbar({ message: `Making the ${noun}: ${formatPercent(ratio)}` })
  }

  function hide() {
    if (isVisible) showSnackbar(null)
  }

  return { show, hide }
}

/**
 * Returns { exportFile, isPending }. exportFile(options) shares the { fileName, text } that
 * createFile(database, { ...options, onProgress }) gives. It resolves to true once the share sheet
 * closes, which does not prove that the file was saved, and to false on failure or a double tap.
 */
export function useFileExport({ createFile, fileType, noun }) {
  const database = useDatabase()
  const { fileExporter } = useServices()
  const showSnackbar = useSnackbar()
  const isRunningRef = useRef(false)
  const [isPending, setIsPending] = useState(false)

  async function shareFile(options) {
    const progressMessages = createProgressMessages(showSnackbar, noun)
    const file = await createFile(database, { ...options, onProgress: progressMessages.show })
    progressMessages.hide()
    await fileExporter.shareTextFile({ ...file, fileType })
    return true
  }

  function reportFailure(error) {
    const message =
      error instanceof RuleError ? error.message : `Could not make the ${noun}, try again`
    showSnackbar({ message, tone: 'danger' })
    return false
  }

  async function exportFile(options) {
    if (isRunningRef.current) return false
    isRunningRef.current = true
    setIsPending(true)
    const isShared = await shareFile(options).catch(reportFailure)
    isRunningRef.current = false
    setIsPending(false)
    return isShared
  }

  return { exportFile, isPending }
}
