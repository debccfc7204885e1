// A labelled date that opens the platform's date picker.
import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useServices } from '../context/ServicesContext'
import { useTheme } from '../context/ThemeContext'
import { formatDate, parseLocalDate, toLocalDate } from '../domain/dates'
import SelectField from './SelectField'

/** value is 'YYYY-MM-DD'. The field needs the full width, because iOS shows an inline calendar. */
export default function DateField({ value, onChange, errorMessage, ...fieldProps }) {
  const { DatePicker } = useServices()
  const { colors, isDark } = useTheme()
  const [pickerStatus, setPickerStatus] = useState('closed')
  const isOpen = pickerStatus === 'open'

  function togglePicker() {
    Keyboard.dismiss()
    setPickerStatus(isOpen ? 'closed' : 'open')
  }

  return (
    <SelectField
      icon="calendar"
      value={formatDate(value)}
      errorMessage={
        pickerStatus === 'failed' ? 'Could not open the calendar, try again' : errorMessage
      }
      isOpen={isOpen}
      onPress={togglePicker}
      {...fieldProps}
    >
      {isOpen && (
        <DatePicker
          value={parseLocalDate(value)}
          onChange={(date) => onChange(toLocalDate(date))}
          onClose={() => setPickerStatus((status) => (status === 'open' ? 'closed' : status))}
          onError={() => setPickerStatus('failed')}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.positive}
        />
      )}
    </SelectField>
  )
}
