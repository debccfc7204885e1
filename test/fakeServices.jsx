// Jest fakes for every device service except openDatabase.
import { randomUUID } from 'node:crypto'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { TextInput } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

const FAKE_PDF_PATH = 'file:///cache/Exports/closeout.pdf'

const PHONE_FRAME = { x: 0, y: 0, width: 390, height: 844 }
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 }

function FakeSafeAreaProvider({ children }) {
  return (
    <SafeAreaFrameContext.Provider value={PHONE_FRAME}>
      <SafeAreaInsetsContext.Provider value={PHONE_INSETS}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </SafeAreaFrameContext.Provider>
  )
}

// Typing YYYY-MM-DD picks that date and closes the picker, as the Android dialog does.
function FakeDatePicker({ onChange, onClose }) {
  function handleChangeText(text) {
    const date = parseISO(`${text}T12:00`)
    if (text.length !== 'YYYY-MM-DD'.length || !isValid(date)) return
    onChange(date)
    onClose()
  }
  return <TextInput accessibilityLabel="Date picker" onChangeText={handleChangeText} />
}

function createFakePdfExporter() {
  const exportedPdfs = []
  const exportPdf = jest.fn(async ({ buildHtml, fileName }) => {
    exportedPdfs.push({ fileName, html: buildHtml({ paperSize: 'letter', pageMargin: 36 }) })
    return FAKE_PDF_PATH
  })
  return { exportPdf, exportedPdfs }
}

function createAsyncSpy(result) {
  return jest.fn(async () => result)
}

/**
 * Returns the fakes, with overrides replacing whole services. The pickers resolve to null, and
 * pdfExporter.exportedPdfs lists { fileName, html } for each export.
 */
export function createFakeServices(overrides = {}) {
  return {
    appVersion: '1.0.0',
    createId: jest.fn(() => randomUUID()),
    DatePicker: FakeDatePicker,
    fileExporter: { shareTextFile: createAsyncSpy(), deleteExportedFiles: createAsyncSpy() },
    filePicker: { pickFile: createAsyncSpy(null) },
    getLocale: jest.fn(() => ({ currencyCode: 'USD', regionCode: 'US' })),
    haptics: {
      playTap: createAsyncSpy(),
      playSelection: createAsyncSpy(),
      playSuccess: createAsyncSpy(),
      playWarning: createAsyncSpy(),
    },
    keepAwake: { activate: createAsyncSpy(), deactivate: createAsyncSpy() },
    pdfExporter: createFakePdfExporter(),
    photoPicker: { pickPhoto: createAsyncSpy(null) },
    SafeAreaProvider: FakeSafeAreaProvider,
    ...overrides,
  }
}
