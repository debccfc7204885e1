// ESLint configs that keep imports running one way, and that ban packages unsafe on a phone.

// Each directory of src/, with the other directories that it may import.
const ALLOWED_LAYERS = {
  constants: [],
  domain: ['constants'],
  formats: ['domain', 'constants'],
  database: ['formats', 'domain', 'constants'],
  services: ['formats', 'constants'],
  context: ['hooks', 'components', 'database', 'formats', 'domain', 'constants'],
  hooks: ['context', 'components', 'database', 'formats', 'domain', 'constants'],
  components: ['context', 'hooks', 'database', 'formats', 'domain', 'constants'],
  screens: ['context', 'hooks', 'components', 'database', 'formats', 'domain', 'constants'],
  navigation: ['screens', 'context', 'hooks', 'components', 'database', 'domain', 'constants'],
}
const PURE_LAYERS = ['domain', 'formats']

const BANNED_PATHS = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: "Alert differs by platform and does nothing in the preview. Use the app's dialog.",
  },
]

const BANNED_PATTERNS = [
  {
    regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'A root import bundles every font of the package. Import one by its subpath.',
  },
  { regex: '^(expo/fetch|axios)$', message: 'The app makes no network requests.' },
  { regex: '^node:', message: 'Node modules do not exist on a phone.' },
  { regex: '^(\\.\\.?/)+(bench|dev|e2e|scripts|test)/', message: 'The app imports no tooling.' },
]

const FRAMEWORK_PATTERN = {
  regex: '^(react($|[-/])|expo($|[-/])|@(expo|react-native|react-navigation|shopify))',
  message: 'This layer runs in plain Node, so it imports no React, React Native or Expo.',
}

function buildImportRule(patterns) {
  return ['error', { paths: BANNED_PATHS, patterns: [...BANNED_PATTERNS, ...patterns] }]
}

function buildLayerConfig([layer, allowedLayers]) {
  const zone = {
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((allowedLayer) => `./${allowedLayer}`),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  }
  return {
    files: [`src/${layer}/**/*.{js,jsx}`],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [zone] }],
      'no-restricted-imports': buildImportRule(
        PURE_LAYERS.includes(layer) ? [FRAMEWORK_PATTERN] : [],
      ),
    },
  }
}

const layerConfigs = [
  {
    files: ['index.js', 'App.js', 'src/**/*.{js,jsx}'],
    rules: { 'no-restricted-imports': buildImportRule([]) },
  },
  ...Object.entries(ALLOWED_LAYERS).map(buildLayerConfig),
]

module.exports = { layerConfigs }
