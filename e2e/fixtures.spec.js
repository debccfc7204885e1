// Checks that the fixture which guards every browser test can fail.
import { openPreview, test } from './fixtures'

// The .invalid domain never resolves, and the route answers before any lookup.
const EXTERNAL_URL = 'https://analytics.invalid/collect'

test('expected failure: a request that leaves localhost', async ({ context, page }) => {
  await context.route(EXTERNAL_URL, (route) => route.fulfill({ status: 204 }))
  await openPreview(page)

  await page.evaluate(
    (url) => window.fetch(url, { mode: 'no-cors' }).then(() => null),
    EXTERNAL_URL,
  )

  // Declared last, so that only the fixture's teardown can supply the expected failure.
  test.fail()
})
