// TextField bound to a react-hook-form field whose value is text.
import { useController } from 'react-hook-form'

import TextField from './TextField'

/** form is the result of useForm. With nextName, the Next key focuses that field. */
export default function FormTextField({ form, name, nextName, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name })
  const nextProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  }

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...nextProps}
      {...fieldProps}
    />
  )
}
