// A form field for an amount, kept as text for the form's schema to parse.
import FormTextField from './FormTextField'

export default function FormMoneyField({ money, ...fieldProps }) {
  return (
    <FormTextField
      prefix={money.symbol}
      placeholder={money.formatInput(0)}
      inputMode={money.exponent === 0 ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...fieldProps}
    />
  )
}
