import { screen, userEvent } from '@testing-library/react-native'

import { renderControl } from '../../test/renderControl'
import Button from '../components/Button'
import { useDialog } from './DialogContext'

const DELETE_REQUEST = { title: 'Delete this event?', confirmLabel: 'Delete' }
const VOID_REQUEST = {
  title: 'Why?',
  options: [
    { value: 'mistake', label: 'Mistake' },
    { value: 'refund', label: 'Refund' },
  ],
}

async function answerDialog(openDialog, buttonName) {
  let result
  function Trigger() {
    const dialog = useDialog()
    return <Button label="Open" onPress={() => void (result = openDialog(dialog))} />
  }
  renderControl(<Trigger />)
  await userEvent.press(screen.getByRole('button', { name: 'Open' }))
  await userEvent.press(screen.getByRole('button', { name: buttonName }))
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

test('a second request cancels the first', async () => {
  const confirmTwice = ({ confirm }) =>
    Promise.all([confirm(DELETE_REQUEST), confirm(DELETE_REQUEST)])

  expect(await answerDialog(confirmTwice, 'Delete')).toEqual([false, true])
})
