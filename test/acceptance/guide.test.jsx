import { screen } from '@testing-library/react-native'
import { enterText, press, renderApp } from '../renderApp'

afterEach(() => jest.restoreAllMocks())

test('acceptance 10: with no network, a search lists matching plates from all 90', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is off'))
  await renderApp()
  await press('Guide')
  expect(screen.getByText('90 plates')).toBeOnTheScreen()

  await enterText('Search the guide', 'how much change should I bring')

  expect(screen.getByText(/^\d+ of 90 plates$/)).toBeOnTheScreen()
  expect(screen.getAllByRole('button', { name: /, plate \d+,/ })[0]).toHaveAccessibleName(
    /plate 61,/,
  )
  expect(fetchSpy).not.toHaveBeenCalled()
})
