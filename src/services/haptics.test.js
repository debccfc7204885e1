import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics'
import { haptics } from './haptics'

jest.mock('expo-haptics')

const EFFECTS = [
  ['playTap', impactAsync, ['light']],
  ['playSelection', selectionAsync, []],
  ['playSuccess', notificationAsync, ['success']],
  ['playWarning', notificationAsync, ['warning']],
]

test.each(EFFECTS)('%s plays its feedback', async (name, nativeFunction, expectedArguments) => {
  await haptics[name]()

  expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments)
})

test.each(EFFECTS)('%s logs a native failure and resolves', async (name, nativeFunction) => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const error = new Error('No vibrator')
  nativeFunction.mockRejectedValueOnce(error)

  await expect(haptics[name]()).resolves.toBeUndefined()
  expect(warn).toHaveBeenLastCalledWith(`${name} failed`, error)
})
