import { screen, userEvent } from '@testing-library/react-native'
import { Text } from 'react-native'

import { renderControl } from '../../test/renderControl'
import ErrorBoundary from './ErrorBoundary'

afterEach(() => jest.restoreAllMocks())

test('the fallback mounts the children again after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {})
  const readTitle = jest.fn(() => {
    throw new Error('render failed')
  })
  function Page() {
    return <Text>{readTitle()}</Text>
  }
  renderControl(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>,
  )
  readTitle.mockImplementation(() => 'Events')

  await userEvent.press(screen.getByRole('button', { name: 'Back to events' }))

  expect(screen.getByText('Events')).toBeOnTheScreen()
})
