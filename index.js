// Phone entry point: builds the device services and mounts the app.
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import App from './App'
import DatePicker from './src/services/DatePicker'
import { fileExporter } from './src/services/fileExporter'
import { filePicker } from './src/services/filePicker'
import { haptics } from './src/services/haptics'
import { keepAwake } from './src/services/keepAwake'
import { getLocale } from './src/services/locale'
import { openDatabase } from './src/services/openDatabase'
import { pdfExporter } from './src/services/pdfExporter'
import { photoPicker } from './src/services/photoPicker'
import { runBestEffort } from './src/services/runBestEffort'

const services = {
  appVersion: Constants.expoConfig.version,
  createId: randomUUID,
  DatePicker,
  fileExporter,
  filePicker,
  getLocale,
  haptics,
  keepAwake,
  openDatabase,
  pdfExporter,
  photoPicker,
  SafeAreaProvider,
}

function PhoneApp() {
  return <App services={services} />
}

// App hides the splash screen once its first screen is laid out.
preventAutoHideAsync()
// The app that received a shared file may read it late, so exports are deleted at the next launch.
runBestEffort('deleteExportedFiles', fileExporter.deleteExportedFiles)
registerRootComponent(PhoneApp)
