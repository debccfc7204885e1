// ESLint rules against code that works in Jest or a browser but not in the phone app.

const NETWORK_MESSAGE = 'The app makes no network requests.'
const HERMES_MESSAGE = 'Hermes lacks this, or it is newer than ES2022.'
const ENVIRONMENT_MESSAGE = 'The app is the same in every environment. Put stand-ins in dev/.'

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
]
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'alert', 'confirm']

const MISSING_GLOBALS = ['crypto', 'Temporal', 'Iterator', 'Buffer']
const MISSING_METHODS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'with', 'findLast', 'findLastIndex'],
  ...['isWellFormed', 'toWellFormed', 'formatToParts', 'toBase64'],
  ...['symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
]
const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat'],
    ...['Segmenter', 'supportedValuesOf'],
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64'],
}

function restrictGlobals(names, message) {
  return names.map((name) => ({ name, message }))
}

function restrictProperties(properties, message, object) {
  return properties.map((property) => ({ object, property, message }))
}

const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...restrictGlobals(NETWORK_GLOBALS, NETWORK_MESSAGE),
    ...restrictGlobals(MISSING_GLOBALS, HERMES_MESSAGE),
    ...restrictGlobals(['__DEV__', ...BROWSER_GLOBALS], ENVIRONMENT_MESSAGE),
  ],
  'no-restricted-properties': [
    'error',
    ...restrictProperties(NETWORK_METHODS, NETWORK_MESSAGE),
    ...restrictProperties(NETWORK_GLOBALS, NETWORK_MESSAGE, 'globalThis'),
    ...restrictProperties(MISSING_METHODS, HERMES_MESSAGE),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      restrictProperties(properties, HERMES_MESSAGE, object),
    ),
    ...restrictProperties(['env'], ENVIRONMENT_MESSAGE, 'process'),
    ...restrictProperties(['absoluteFillObject'], 'Removed. Use absoluteFill.', 'StyleSheet'),
    ...restrictProperties(
      ['withExclusiveTransactionAsync'],
      'It opens a second connection, on which foreign keys are off.',
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'Identifier[name=/^(openDatabase|deleteDatabase|close|exec|execute|run|prepare|getAll|getEach|getFirst|withTransaction)Sync$/]',
      message: 'Synchronous SQLite calls block the JavaScript thread. Use the Async form.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: ENVIRONMENT_MESSAGE,
    },
    {
      selector: 'CallExpression[callee.object.name="Platform"] Property[key.name=/^(web|native)$/]',
      message: ENVIRONMENT_MESSAGE,
    },
    {
      // Set methods; zod has functions of the same names.
      selector:
        'CallExpression[callee.property.name=/^(union|intersection|difference)$/][callee.object.name!="z"]',
      message: HERMES_MESSAGE,
    },
  ],
}

module.exports = { phoneRuntimeRules }
