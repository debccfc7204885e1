// The index is cached per module registry, so this test has a file of its own.
import MiniSearch from 'minisearch'
import { enterText, press, renderApp } from '../renderApp'

test('the guide index is built once, by the first search and not at launch', async () => {
  const addAllSpy = jest.spyOn(MiniSearch.prototype, 'addAll')

  await renderApp()
  await press('Guide')
  expect(addAllSpy).not.toHaveBeenCalled()

  await enterText('Search the guide', 'float')
  await enterText('Search the guide', 'tax')
  expect(addAllSpy).toHaveBeenCalledTimes(1)
})
