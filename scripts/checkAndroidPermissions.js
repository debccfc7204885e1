// Fails unless an Android release build declares only VIBRATE and has allowBackup off.
const assert = require('node:assert/strict')
const fs = require('node:fs')
const path = require('node:path')
const { AndroidConfig } = require('expo/config-plugins')
const { packages } = require('../package-lock.json')
const { PROJECT_DIRECTORY, runExpo } = require('./expoCli')

const EXPECTED_PERMISSIONS = ['android.permission.VIBRATE']

// Introspection does not show the release manifest; plugins/withOfflineRelease.test.js covers it.
const RELEASE_REMOVED_PERMISSIONS = ['android.permission.INTERNET']

function readAppManifest() {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
  return config._internal.modResults.android.manifest
}

// Gradle merges these into the app's manifest. Those of Maven dependencies are not available here.
function readLibraryManifests() {
  const manifestPaths = Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) =>
      ['android', 'ReactAndroid'].map((moduleName) =>
        path.join(PROJECT_DIRECTORY, packagePath, moduleName, 'src/main/AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync))
}

function listPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }))
}

async function checkAndroidPermissions() {
  const appManifest = readAppManifest()
  const libraryManifests = await readLibraryManifests()
  const permissions = [appManifest, ...libraryManifests].flatMap(listPermissions)
  const permissionNames = new Set(permissions.map(({ name }) => name))
  for (const { name, isRemoved } of listPermissions(appManifest)) {
    if (isRemoved) permissionNames.delete(name)
  }
  for (const name of RELEASE_REMOVED_PERMISSIONS) permissionNames.delete(name)

  assert.deepEqual([...permissionNames], EXPECTED_PERMISSIONS)
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest)
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false')
  console.log(
    `Release permissions, with ${libraryManifests.length} library manifests: ${EXPECTED_PERMISSIONS}`,
  )
}

checkAndroidPermissions()
