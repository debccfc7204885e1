import { act, screen, userEvent } from '@testing-library/react-native'
import { Text } from 'react-native'

import { renderControl } from '../../test/renderControl'
import QueryBoundary from './QueryBoundary'

function renderQuery(query) {
  renderControl(
    <QueryBoundary query={query}>{(data) => <Text>Loaded {String(data)}</Text>}</QueryBoundary>,
  )
}

afterEach(() => jest.useRealTimers())

test('the skeleton appears only after a delay', () => {
  jest.useFakeTimers()
  renderQuery({ data: undefined })
  expect(screen.queryByLabelText('Loading')).toBeNull()

  act(() => jest.advanceTimersByTime(300))

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

test('null counts as loaded data', () => {
  renderQuery({ data: null })

  expect(screen.getByText('Loaded null')).toBeOnTheScreen()
})

test('Retry reloads after a read error', async () => {
  const reload = jest.fn()
  renderQuery({ error: new Error('disk I/O error'), reload })

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(reload).toHaveBeenCalledTimes(1)
})
