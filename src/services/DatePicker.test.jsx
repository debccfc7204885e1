import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'
import { Platform } from 'react-native'
import DatePicker from './DatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

const INITIAL_DATE = new Date(2027, 2, 5, 12)
const PICKED_DATE = new Date(2027, 2, 7, 12)

function createProps() {
  return { value: INITIAL_DATE, onChange: jest.fn(), onClose: jest.fn(), onError: jest.fn() }
}

afterEach(() => {
  jest.clearAllMocks()
})

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'))

  test("shows an inline calendar in the app's theme", () => {
    render(<DatePicker {...createProps()} themeVariant="dark" accentColor="#34D399" />)

    expect(DateTimePicker.mock.lastCall[0]).toMatchObject({
      display: 'inline',
      value: INITIAL_DATE,
      themeVariant: 'dark',
      accentColor: '#34D399',
    })
  })

  test('reports a picked date and stays open', () => {
    const props = createProps()
    render(<DatePicker {...props} />)

    DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE)

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE)
    expect(props.onClose).not.toHaveBeenCalled()
  })
})

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'))

  function renderDialog() {
    const props = createProps()
    const { rerender } = render(<DatePicker {...props} />)
    return { props, rerender, dialog: DateTimePickerAndroid.open.mock.lastCall[0] }
  }

  test('opens the dialog once, however the props change', () => {
    const { dialog, rerender } = renderDialog()

    rerender(<DatePicker {...createProps()} value={PICKED_DATE} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
    expect(dialog.value).toBe(INITIAL_DATE)
  })

  test('reports a picked date to the latest callbacks and closes', () => {
    const { dialog, rerender } = renderDialog()
    const latestProps = createProps()
    rerender(<DatePicker {...latestProps} />)

    dialog.onValueChange({}, PICKED_DATE)

    expect(latestProps.onChange).toHaveBeenCalledWith(PICKED_DATE)
    expect(latestProps.onClose).toHaveBeenCalledTimes(1)
  })

  test('closes without a change when dismissed', () => {
    const { dialog, props } = renderDialog()

    dialog.onDismiss()

    expect(props.onChange).not.toHaveBeenCalled()
    expect(props.onClose).toHaveBeenCalledTimes(1)
  })

  test('reports an error and closes', () => {
    const { dialog, props } = renderDialog()
    const error = new Error('No current activity')

    dialog.onError(error)

    expect(props.onError).toHaveBeenCalledWith(error)
    expect(props.onClose).toHaveBeenCalledTimes(1)
  })
})
