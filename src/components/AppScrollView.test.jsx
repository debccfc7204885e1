import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { DeviceEventEmitter, TextInput } from 'react-native'

import AppScrollView from './AppScrollView'

const VIEWPORT_HEIGHT = 300
const INPUT_HEIGHT = 44

/** Shows the keyboard for an input at inputTop, and returns the scrollTo mock. */
function showKeyboard({ inputTop, scrollOffset = 0 }) {
  const ref = createRef()
  render(<AppScrollView ref={ref} />)
  ref.current.getInnerViewRef = () => ({})
  ref.current.scrollTo = jest.fn()
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_view, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  })
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } })
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: scrollOffset } } })
  DeviceEventEmitter.emit('keyboardDidShow', {})
  return ref.current.scrollTo
}

test('an input below the viewport is scrolled into view with its hint', () => {
  expect(showKeyboard({ inputTop: 500 })).toHaveBeenCalledWith({ y: 284 })
})

test('a visible input is not moved', () => {
  expect(showKeyboard({ inputTop: 500, scrollOffset: 400 })).not.toHaveBeenCalled()
})
