// DateField bound to a react-hook-form field whose value is 'YYYY-MM-DD'.
import { useController } from 'react-hook-form'

import DateField from './DateField'

/** form is the result of useForm. onChange(localDate) runs after the form value is set. */
export default function FormDateField({ form, name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name })

  function changeDate(localDate) {
    field.onChange(localDate)
    onChange?.(localDate)
  }

  return (
    <DateField
      value={field.value}
      onChange={changeDate}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  )
}
