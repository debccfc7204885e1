// Prints HTML to a PDF file and opens the share sheet for it.
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { Platform } from 'react-native'
import { prepareExportFile, shareExportFile } from './exportFiles'
import { getLocale } from './locale'
import { getPaperSize, PAGE_MARGIN, PAPER_DIMENSIONS } from './pageLayout'

const PRINT_TIMEOUT_MS = 30_000

// Overlapping print calls hang on Android.
let isPrinting = false

// iOS takes its margins from the `margins` option, and Android from the CSS @page rule.
function buildPrintOptions(buildHtml) {
  const paperSize = getPaperSize(getLocale().regionCode)
  const dimensions = PAPER_DIMENSIONS[paperSize]
  if (Platform.OS === 'ios') {
    const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN }
    return { ...dimensions, margins, html: buildHtml({ paperSize, pageMargin: 0 }) }
  }
  return { ...dimensions, textZoom: 100, html: buildHtml({ paperSize, pageMargin: PAGE_MARGIN }) }
}

// printToFileAsync never settles if the web view's process dies.
async function printWithTimeout(printOptions) {
  if (isPrinting) throw new Error('exportPdf was called while another PDF was being printed')
  isPrinting = true
  let timeoutId
  const timeout = new Promise((resolve, reject) => {
    const error = new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)
    timeoutId = setTimeout(() => reject(error), PRINT_TIMEOUT_MS)
  })
  try {
    return await Promise.race([printToFileAsync(printOptions), timeout])
  } finally {
    clearTimeout(timeoutId)
    isPrinting = false
  }
}

/**
 * Prints the HTML that buildHtml({ paperSize, pageMargin }) returns, shares the PDF as fileName
 * and returns its URI. pageMargin is the CSS @page margin in points.
 */
async function exportPdf({ buildHtml, fileName }) {
  const printResult = await printWithTimeout(buildPrintOptions(buildHtml))
  if (!printResult?.uri) throw new Error('printToFileAsync returned no uri')
  const file = prepareExportFile(fileName, 'pdf')
  await new File(printResult.uri).move(file, { overwrite: true })
  await shareExportFile(file, 'pdf')
  return file.uri
}

export const pdfExporter = { exportPdf }
