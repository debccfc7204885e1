// Shows the app at phone size. In an iframe, window dimensions and modals match the frame.
import { useState } from 'react'
import './PhoneFrame.css'

function buildAppUrl(loadCount) {
  const queryParameters = new URLSearchParams(window.location.search)
  queryParameters.set('frame', 'off')
  if (loadCount > 0 && !queryParameters.has('sample')) queryParameters.set('sample', '')
  return `?${queryParameters}`
}

export default function PhoneFrame() {
  const [loadCount, setLoadCount] = useState(0)
  return (
    <main className="preview">
      <iframe key={loadCount} className="phone" title="Alley Desk" src={buildAppUrl(loadCount)} />
      <aside>
        <h1>Alley Desk</h1>
        <p>
          The phone app, running in your browser. What you enter is stored in this browser, and one
          tab can have it open at a time.
        </p>
        <button type="button" onClick={() => setLoadCount(loadCount + 1)}>
          Load sample data
        </button>
      </aside>
    </main>
  )
}
