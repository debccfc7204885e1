// Stand-in for the native date picker: an HTML date input.
import { format, parseISO } from 'date-fns'

export default function DateInput({ value, onChange, themeVariant, accentColor }) {
  function handleChange({ target }) {
    if (target.value && target.validity.valid) onChange(parseISO(`${target.value}T12:00`))
  }
  return (
    <input
      type="date"
      aria-label="Date picker"
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={format(value, 'yyyy-MM-dd')}
      onChange={handleChange}
      style={{ ...inputStyle, colorScheme: themeVariant, borderColor: accentColor }}
    />
  )
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  marginTop: 8,
  padding: '0 12px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: 12,
  background: 'transparent',
  font: '16px system-ui, sans-serif',
}
