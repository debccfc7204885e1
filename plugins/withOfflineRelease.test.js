const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { AndroidConfig, compileModsAsync } = require('expo/config-plugins')
const appConfig = require('../app.json')
const withOfflineRelease = require('./withOfflineRelease')

let projectRoot
let sourceDirectory

beforeEach(async () => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'offline-release-'))
  sourceDirectory = path.join(projectRoot, 'android', 'app', 'src')
  const config = withOfflineRelease({ name: 'App', slug: 'app' })
  await compileModsAsync(config, { projectRoot, platforms: ['android'] })
})

afterEach(() => fs.rmSync(projectRoot, { recursive: true }))

test('the release manifest removes the INTERNET permission', async () => {
  const manifestPath = path.join(sourceDirectory, 'release', 'AndroidManifest.xml')

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools')
  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ])
})

test('no other source set is written, so debug builds can reach Metro', () => {
  expect(fs.readdirSync(sourceDirectory)).toEqual(['release'])
})

test('app.json applies the plugin', () => {
  expect(appConfig.expo.plugins).toContain('./plugins/withOfflineRelease')
})
