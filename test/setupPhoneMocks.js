// Replaces the native modules that Jest cannot load.
require('react-native-reanimated').setUpTests()
