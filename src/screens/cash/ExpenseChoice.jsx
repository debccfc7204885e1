// Whether a cash out is also an expense, and of which category.
import { View } from 'react-native'
import ChoiceChips from '../../components/ChoiceChips'
import ToggleRow from '../../components/ToggleRow'
import { EXPENSE_CATEGORY_DETAILS } from '../../constants/expenseCategories'

const DEFAULT_CATEGORY = 'food'
const CATEGORY_OPTIONS = Object.entries(EXPENSE_CATEGORY_DETAILS).map(
  ([value, { label, icon }]) => ({ value, label, icon }),
)

/** category is null when the cash out is not an expense. */
export default function ExpenseChoice({ category, onChange }) {
  return (
    <View>
      <ToggleRow
        title="Log as an expense"
        subtitle="For money you spent, not money you put away"
        value={category !== null}
        onChange={(isExpense) => onChange(isExpense ? DEFAULT_CATEGORY : null)}
      />
      {category !== null && (
        <ChoiceChips
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={onChange}
        />
      )}
    </View>
  )
}
