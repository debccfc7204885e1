// Browser preview entry point. Query parameters: `sample`, `sample=extreme` and `frame=off`.
import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { openAppDatabase } from '../src/database/openAppDatabase'
import PhoneFrame from './PhoneFrame'
import PreviewApp from './PreviewApp'
import { loadSampleData } from './sampleData/loadSampleData'
import { previewServices } from './services/previewServices'

const MIN_FRAMED_WINDOW_WIDTH = 700

async function startPreview() {
  const queryParameters = new URLSearchParams(window.location.search)
  if (queryParameters.get('frame') !== 'off' && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    registerRootComponent(PhoneFrame)
    return
  }
  if (queryParameters.has('sample')) {
    const database = await openAppDatabase(previewServices)
    await loadSampleData(database, queryParameters.get('sample') || undefined)
    // Otherwise a reload would bring back sample data that the user has erased.
    queryParameters.delete('sample')
    window.history.replaceState(null, '', `?${queryParameters}`)
  }
  registerRootComponent(PreviewApp)
}

startPreview().catch((error) => {
  document.getElementById('root').textContent = `The preview could not start: ${error.message}`
  throw error
})
