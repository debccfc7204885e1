// The app with the preview's services.
import App from '../App'
import { previewServices } from './services/previewServices'

export default function PreviewApp() {
  return <App services={previewServices} />
}
