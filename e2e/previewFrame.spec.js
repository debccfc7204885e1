import { expect, openPreview, test } from './fixtures'

test.use({ viewport: { width: 1280, height: 900 } })

test('a wide window shows the app in a phone-sized frame', async ({ page }) => {
  await page.goto('/')

  const appRoot = page.frameLocator('iframe[title="Alley Desk"]').locator('#root')
  await expect(appRoot).toHaveText(/\S/)
  expect(await appRoot.boundingBox()).toMatchObject({ width: 390, height: 844 })
  await expect(page.getByRole('button', { name: 'Load sample data' })).toBeVisible()
})

test('frame=off gives the app the whole window', async ({ page }) => {
  await openPreview(page)

  await expect(page.locator('iframe')).toHaveCount(0)
})
