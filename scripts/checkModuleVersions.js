// Fails unless every module that the Expo SDK pins is declared with the SDK's version range.
const sdkRanges = require('expo/bundledNativeModules.json')
const previewPackage = require('../dev/package.json')
const appPackage = require('../package.json')

// `npm ci` has already verified that the installed versions satisfy the declared ranges.
const pinnedModules = [appPackage, previewPackage]
  .flatMap(({ dependencies, devDependencies }) =>
    Object.entries({ ...dependencies, ...devDependencies }),
  )
  .filter(([name]) => name in sdkRanges)

const mismatches = pinnedModules.filter(([name, range]) => range !== sdkRanges[name])

for (const [name, range] of mismatches) {
  console.error(`${name} is declared as ${range}, but the Expo SDK expects ${sdkRanges[name]}`)
}
console.log(`${pinnedModules.length} modules checked against the SDK, ${mismatches.length} differ`)
process.exitCode = mismatches.length > 0 ? 1 : 0
