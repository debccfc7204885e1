// Replaces the native modules that Jest cannot load, and adapts timers and stack traces to React.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, configure } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

setUpTests()

// React captures a stack trace for every element in development, and Jest raises the limit to 100.
Error.stackTraceLimit = 15

// The tab navigator, FlashList and press guards set state from timers, which can fire between two
// steps of a test. Jest restores this wrapper after fake timers, which only advance inside act.
const scheduleTimeout = globalThis.setTimeout
globalThis.setTimeout = (callback, delayMs, ...args) =>
  scheduleTimeout(() => void act(() => void callback(...args)), delayMs)

// The first render in a test file also compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 15_000 })

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

// Jest has no layout engine, so FlashList gets a fixed viewport and fixed item sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 900 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 80 }),
  }
})

// Reanimated subscribes to scroll events by native tag, which the ScrollView mock lacks.
ScrollView.prototype.getScrollableNode = () => 1

beforeEach(() => AsyncStorage.clear())
