// The platform's date picker: an inline calendar on iOS and a dialog on Android.
import DateTimePicker from '@react-native-community/datetimepicker'
import { Platform } from 'react-native'
import AndroidDateDialog from './AndroidDateDialog'

/** Mount it while the picker is open. onClose is called when the Android dialog closes. */
export default function DatePicker({
  value,
  onChange,
  onClose,
  onError,
  themeVariant,
  accentColor,
}) {
  if (Platform.OS === 'android') {
    return (
      <AndroidDateDialog value={value} onChange={onChange} onClose={onClose} onError={onError} />
    )
  }
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      onValueChange={(event, date) => onChange(date)}
      themeVariant={themeVariant}
      accentColor={accentColor}
    />
  )
}
