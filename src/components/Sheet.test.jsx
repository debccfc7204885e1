import { act, screen, userEvent } from '@testing-library/react-native'
import { createContext, useContext, useState } from 'react'
import { BackHandler, Platform, Text } from 'react-native'

import { renderControl } from '../../test/renderControl'
import { ForwardedProvider } from '../context/OverlayContext'
import Button from './Button'
import Sheet from './Sheet'
import TextField from './TextField'

function NestedSheets() {
  const [depth, setDepth] = useState(1)
  return (
    <>
      <Text>Page</Text>
      <Sheet isVisible={depth >= 1} title="Outer" onClose={() => setDepth(0)}>
        <Button label="More" onPress={() => setDepth(2)} />
        <Sheet isVisible={depth === 2} title="Inner" onClose={() => setDepth(1)} />
      </Sheet>
    </>
  )
}

afterEach(() => jest.restoreAllMocks())

test('only the top sheet is exposed to screen readers', async () => {
  renderControl(<NestedSheets />)

  await userEvent.press(screen.getByRole('button', { name: 'More' }))

  expect(screen.getByText('Inner')).toBeOnTheScreen()
  expect(screen.queryByText('Outer')).toBeNull()
  expect(screen.queryByText('Page')).toBeNull()
})

test('the Android back button closes one sheet at a time, top first', async () => {
  const listeners = new Set()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const pressBack = () => act(() => [...listeners].reverse().some((listener) => listener()))
  renderControl(<NestedSheets />)
  await userEvent.press(screen.getByRole('button', { name: 'More' }))

  pressBack()
  expect(screen.getByText('Outer')).toBeOnTheScreen()

  pressBack()
  expect(screen.getByText('Page')).toBeOnTheScreen()
  expect(listeners.size).toBe(0)
})

test('sheet content reads the value of a ForwardedProvider', () => {
  const NameContext = createContext('missing')
  function Name() {
    return <Text>{useContext(NameContext)}</Text>
  }

  renderControl(
    <ForwardedProvider context={NameContext} value="Winter Comic Fair">
      <Sheet title="Event">
        <Name />
      </Sheet>
    </ForwardedProvider>,
  )

  expect(screen.getByText('Winter Comic Fair')).toBeOnTheScreen()
})

test('an input in a sheet follows state that is held outside the sheet', async () => {
  function NoteSheet() {
    const [note, setNote] = useState('')
    return (
      <Sheet title="Edit">
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    )
  }
  renderControl(<NoteSheet />)

  await userEvent.type(screen.getByLabelText('Note'), 'Table 41')

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Table 41')
})
