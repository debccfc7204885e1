// A form field for a number, kept as text for the form's schema to parse.
import FormTextField from './FormTextField'

export default function FormNumberField({ allowsDecimals = false, ...fieldProps }) {
  return (
    <FormTextField
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...fieldProps}
    />
  )
}
