// Browser tests and screenshots, both run against the exported preview.
const { defineConfig } = require('@playwright/test')
const { getLaunchOptions } = require('./scripts/chromium')

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    // The global setup sets PREVIEW_URL before the workers load this file.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'support/captureScenes.js' },
  ],
})
