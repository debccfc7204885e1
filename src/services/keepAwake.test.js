import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { keepAwake } from './keepAwake'

jest.mock('expo-keep-awake')

test('deactivates the tag that it activated', async () => {
  await keepAwake.activate()
  await keepAwake.deactivate()

  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(activateKeepAwakeAsync.mock.lastCall[0])
})

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s logs a native failure and resolves', async (name, nativeFunction) => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const error = new Error('No current activity')
  nativeFunction.mockRejectedValueOnce(error)

  await expect(keepAwake[name]()).resolves.toBeUndefined()
  expect(warn).toHaveBeenLastCalledWith(`keepAwake.${name} failed`, error)
})
