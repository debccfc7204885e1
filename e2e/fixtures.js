// The `test` and `expect` of every browser test, and helpers for the preview.
import { test as baseTest, expect } from '@playwright/test'

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1']
const STARTUP_TIMEOUT_MS = 90_000

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url)
  return /^(http|ws)s?:$/.test(protocol) && !LOCAL_HOSTNAMES.includes(hostname)
}

/** Fails on an uncaught page error, and on any request that leaves localhost. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const requestUrls = []
    const pageErrors = []
    context.on('request', (request) => requestUrls.push(request.url()))
    context.on('page', (page) => page.on('websocket', (socket) => requestUrls.push(socket.url())))
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack))
    context.on('console', (message) => {
      if (message.type() === 'error') console.error(`Browser console: ${message.text()}`)
    })

    await runTest(context)

    expect(pageErrors, 'uncaught page errors').toEqual([])
    expect(requestUrls.filter(isExternalUrl), 'requests that left localhost').toEqual([])
  },
})

export { expect }

/** Opens the unframed preview and waits for its first screen. sample: true, 'extreme' or false. */
export async function openPreview(page, { sample = false } = {}) {
  const queryParameters = new URLSearchParams({ frame: 'off' })
  if (sample) queryParameters.set('sample', sample === true ? '' : sample)
  await page.goto(`/?${queryParameters}`)
  await expect(page.locator('#root')).toHaveText(/\S/, { timeout: STARTUP_TIMEOUT_MS })
}

/** Waits for a PDF export and returns the HTML that was sent to the print dialog. */
export function getPrintedHtml(page) {
  return page.locator('#print-frame').getAttribute('srcdoc')
}
