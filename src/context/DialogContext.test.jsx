import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderControl } from '../../test/renderControl'
import Button from '../components/Button'
import { PRESS_GUARD_MS } from '../hooks/usePressGuard'
import { useDialog } from './DialogContext'

const DELETE_REQUEST = { title: 'Delete this event?', confirmLabel: 'Delete' }
const VOID_REQUEST = {
  title: 'Why?',
  options: [
    { value: 'mistake', label: 'Mistake' },
    { value: 'refund', label: 'Refund' },
  ],
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }))
afterEach(() => jest.useRealTimers())

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })))
}

function releasePressGuard() {
  act(() => jest.advanceTimersByTime(PRESS_GUARD_MS))
}

/** Returns { result }, where result is the promise that openDialog(dialog) returned. */
async function renderDialog(openDialog) {
  let result
  function Trigger() {
    const dialog = useDialog()
    return <Button label="Open" onPress={() => void (result = openDialog(dialog))} />
  }
  renderControl(<Trigger />)
  await pressButton('Open')
  return { result }
}

async function answerDialog(openDialog, buttonName) {
  const { result } = await renderDialog(openDialog)
  releasePressGuard()
  await pressButton(buttonName)
  return result
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (buttonName, expected) => {
  expect(await answerDialog(({ confirm }) => confirm(DELETE_REQUEST), buttonName)).toBe(expected)
})

test.each([
  ['Refund', 'refund'],
  ['Cancel', null],
])('pressing %s resolves choose to %s', async (buttonName, expected) => {
  expect(await answerDialog(({ choose }) => choose(VOID_REQUEST), buttonName)).toBe(expected)
})

test('the second half of a double tap does not confirm', async () => {
  await renderDialog(({ confirm }) => confirm(DELETE_REQUEST))

  await pressButton('Delete')

  expect(screen.getByText('Delete this event?')).toBeOnTheScreen()
})

test('a dialog that follows another has its own press guard', async () => {
  await renderDialog(({ choose, confirm }) =>
    choose(VOID_REQUEST).then(() => confirm(DELETE_REQUEST)),
  )
  releasePressGuard()
  await pressButton('Mistake')

  await pressButton('Delete')

  expect(screen.getByText('Delete this event?')).toBeOnTheScreen()
})

test('the scrim cancels only once the press guard has ended', async () => {
  const { result } = await renderDialog(({ confirm }) => confirm(DELETE_REQUEST))
  const scrim = screen.getByTestId('scrim', { includeHiddenElements: true })

  fireEvent.press(scrim)
  expect(screen.getByText('Delete this event?')).toBeOnTheScreen()

  releasePressGuard()
  fireEvent.press(scrim)
  expect(await result).toBe(false)
})

test('a second request cancels the first', async () => {
  const confirmTwice = ({ confirm }) =>
    Promise.all([confirm(DELETE_REQUEST), confirm(DELETE_REQUEST)])

  expect(await answerDialog(confirmTwice, 'Delete')).toEqual([false, true])
})
