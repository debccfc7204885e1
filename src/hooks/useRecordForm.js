// A validated form that saves through a database write and keeps its input when the write fails.
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useFormState } from 'react-hook-form'
import { useMutation } from './useMutation'

/**
 * save(database, values) receives the output of schema. submit(onSaved) validates, saves, and then
 * calls onSaved with the result of save. A RuleError that names a field is shown under that field;
 * any other failure is in errorMessage.
 */
export function useRecordForm({ schema, defaultValues, save }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' })
  const { isDirty } = useFormState({ control: form.control })
  const { run, isPending, errorMessage, clearError } = useMutation(save)

  function submit(onSaved) {
    return form.handleSubmit(async (values) => {
      const { isSaved, value, error } = await run(values)
      if (isSaved) {
        onSaved(value)
      } else if (error?.fieldPath && form.getValues(error.fieldPath) !== undefined) {
        form.setError(error.fieldPath, { message: error.message }, { shouldFocus: true })
        clearError()
      }
    })()
  }

  return { form, submit, isDirty, isSaving: isPending, errorMessage }
}
