// The category choice of the expense form.
import { useController } from 'react-hook-form'
import ChoiceChips from '../../components/ChoiceChips'
import Field from '../../components/Field'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'

const OPTIONS = Object.entries(EXPENSE_CATEGORY_DETAILS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}))

export default function CategoryField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'category' })
  return (
    <Field
      label="Category"
      hint="Stock with a unit cost is already counted when it sells. Don’t log it again under Supplies."
      errorMessage={fieldState.error?.message}
    >
      <ChoiceChips
        label="Category"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}
