// Exports the closeout report as a PDF, one export at a time.
import { useRef, useState } from 'react'
import { useDatabase } from '../../context/DatabaseContext'
import { useServices } from '../../context/ServicesContext'
import { getCloseoutReport } from '../../database/reportRepository'
import { buildCloseoutHtml, getCloseoutTitle } from '../../formats/closeoutHtml'

async function exportCloseoutPdf(database, pdfExporter, eventId) {
  const report = await getCloseoutReport(database, eventId)
  await pdfExporter.exportPdf({
    buildHtml: (pageOptions) => buildCloseoutHtml(report, pageOptions),
    fileName: `${getCloseoutTitle(report.event)}.pdf`,
  })
}

/** Returns { exportPdf, isPending, error }. exportPdf never rejects; error is the last failure. */
export function usePdfExport(eventId) {
  const database = useDatabase()
  const { pdfExporter } = useServices()
  // A second tap can arrive before isPending has disabled the button.
  const isRunning = useRef(false)
  const [state, setState] = useState({ isPending: false, error: null })

  async function exportPdf() {
    if (isRunning.current) return
    isRunning.current = true
    setState({ isPending: true, error: null })
    const error = await exportCloseoutPdf(database, pdfExporter, eventId).then(
      () => null,
      (reason) => reason,
    )
    isRunning.current = false
    setState({ isPending: false, error })
  }

  return { exportPdf, ...state }
}
