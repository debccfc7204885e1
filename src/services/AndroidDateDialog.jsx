// Opens Android's date dialog once, on mount.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'

// The library's own component reopens the dialog whenever the identity of a callback changes.
export default function AndroidDateDialog({ value, onChange, onClose, onError }) {
  const [initialValue] = useState(value)
  const handleValueChange = useEffectEvent((date) => {
    onChange(date)
    onClose()
  })
  const handleDismiss = useEffectEvent(() => onClose())
  const handleError = useEffectEvent((error) => {
    onError(error)
    onClose()
  })

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: (error) => handleError(error),
    })
  }, [initialValue])

  return null
}
