// Stand-in for PDF export: the browser's print dialog, opened on a hidden iframe.
import { sanitizeFileName } from '../../src/services/exportFileTypes'
import { getLocale } from '../../src/services/locale'
import { getPaperSize, PAGE_MARGIN } from '../../src/services/pageLayout'

// The iframe stays in the document until the next export, so that browser tests can read it.
const PRINT_FRAME_ID = 'print-frame'

async function exportPdf({ buildHtml, fileName }) {
  const paperSize = getPaperSize(getLocale().regionCode)
  const frame = document.createElement('iframe')
  frame.id = PRINT_FRAME_ID
  frame.title = sanitizeFileName(fileName, 'pdf')
  frame.sandbox = 'allow-modals allow-same-origin'
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  frame.srcdoc = buildHtml({ paperSize, pageMargin: PAGE_MARGIN })

  document.getElementById(PRINT_FRAME_ID)?.remove()
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow.print()
  return frame.title
}

export const pdfExporter = { exportPdf }
