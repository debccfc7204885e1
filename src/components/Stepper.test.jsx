import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { useState } from 'react'

import { renderControl } from '../../test/renderControl'
import Stepper from './Stepper'

function renderStepper({ initialValue, ...stepperProps }) {
  const onChange = jest.fn()
  function StatefulStepper() {
    const [value, setValue] = useState(initialValue)
    function changeValue(nextValue) {
      setValue(nextValue)
      onChange(nextValue)
    }
    return <Stepper label="quantity" value={value} onChange={changeValue} {...stepperProps} />
  }
  renderControl(<StatefulStepper />)
  return { onChange, input: screen.getByLabelText('quantity') }
}

test('the plus button steps up to max and is then disabled', async () => {
  const { input } = renderStepper({ initialValue: 1, max: 2 })

  await userEvent.press(screen.getByRole('button', { name: 'Increase quantity' }))

  expect(input).toHaveDisplayValue('2')
  expect(screen.getByRole('button', { name: 'Increase quantity' })).toBeDisabled()
})

test('a typed number is committed without a blur and clamped to max', () => {
  const { input, onChange } = renderStepper({ initialValue: 1, max: 100 })

  fireEvent.changeText(input, '250')

  expect(onChange).toHaveBeenLastCalledWith(100)
  expect(input).toHaveDisplayValue('100')
})

test('an emptied input commits min and stays empty until it blurs', () => {
  const { input, onChange } = renderStepper({ initialValue: 5, min: 1 })

  fireEvent.changeText(input, '')
  expect(onChange).toHaveBeenLastCalledWith(1)
  expect(input).toHaveDisplayValue('')

  fireEvent(input, 'blur')
  expect(input).toHaveDisplayValue('1')
})

test('text with a character other than a digit is rejected', () => {
  const { input, onChange } = renderStepper({ initialValue: 5 })

  fireEvent.changeText(input, '1.5')

  expect(onChange).not.toHaveBeenCalled()
  expect(input).toHaveDisplayValue('5')
})
