// The preview's services: the real ones where a browser supports them, and stand-ins elsewhere.
import { randomUUID } from 'expo-crypto'
import appConfig from '../../app.json'
import { getLocale } from '../../src/services/locale'
import { openDatabase } from '../../src/services/openDatabase'
import DateInput from './DateInput'
import { fileExporter } from './fileExporter'
import { filePicker, photoPicker } from './filePickers'
import { pdfExporter } from './pdfExporter'
import PreviewSafeAreaProvider from './PreviewSafeAreaProvider'

async function doNothing() {}

export const previewServices = {
  appVersion: appConfig.expo.version,
  createId: randomUUID,
  DatePicker: DateInput,
  fileExporter,
  filePicker,
  getLocale,
  haptics: {
    playTap: doNothing,
    playSelection: doNothing,
    playSuccess: doNothing,
    playWarning: doNothing,
  },
  keepAwake: { activate: doNothing, deactivate: doNothing },
  openDatabase,
  pdfExporter,
  photoPicker,
  SafeAreaProvider: PreviewSafeAreaProvider,
}
