import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderControl } from '../../test/renderControl'
import Button from '../components/Button'
import { useSnackbar } from './SnackbarContext'

function Trigger() {
  const showSnackbar = useSnackbar()
  return <Button label="Show" onPress={() => showSnackbar({ message: 'Saved' })} />
}

afterEach(() => jest.useRealTimers())

test('a repeated message restarts the timeout', () => {
  jest.useFakeTimers()
  renderControl(<Trigger />)

  fireEvent.press(screen.getByText('Show'))
  act(() => jest.advanceTimersByTime(3000))
  fireEvent.press(screen.getByText('Show'))
  act(() => jest.advanceTimersByTime(3000))
  expect(screen.getByText('Saved')).toBeOnTheScreen()

  act(() => jest.advanceTimersByTime(1000))
  expect(screen.queryByText('Saved')).toBeNull()
})
