const appConfig = require('../app.json')
const withIosSourceMap = require('./withIosSourceMap')

test('SOURCEMAP_FILE is set for the Release configuration only', async () => {
  const config = withIosSourceMap({ name: 'App', slug: 'app' })
  const modResults = { addBuildProperty: jest.fn() }

  await config.mods.ios.xcodeproj({ ...config, modResults, modRequest: {} })

  expect(modResults.addBuildProperty.mock.calls).toEqual([
    ['SOURCEMAP_FILE', expect.stringContaining('main.jsbundle.map'), 'Release'],
  ])
})

test('app.json applies the plugin', () => {
  expect(appConfig.expo.plugins).toContain('./plugins/withIosSourceMap')
})
