// Config plugin that removes the INTERNET permission from Android release builds.
const fs = require('node:fs/promises')
const path = require('node:path')
const { withDangerousMod } = require('expo/config-plugins')

// android.blockedPermissions would also apply to debug builds, which need INTERNET to reach Metro.
// The manifest merger gives the release source set priority over the main and library manifests.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`

function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest
      const releaseDirectory = path.join(platformProjectRoot, 'app', 'src', 'release')
      await fs.mkdir(releaseDirectory, { recursive: true })
      await fs.writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST)
      return modConfig
    },
  ])
}

module.exports = withOfflineRelease
