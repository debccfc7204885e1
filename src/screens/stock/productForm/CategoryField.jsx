// The category field, with the event's other categories as suggestions.
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import FilterChips from '../../../components/FilterChips'
import FormTextField from '../../../components/FormTextField'
import { SPACING } from '../../../constants/theme'
import { normalizeText } from '../../../domain/text'
import { listCategories } from '../productRows'

const STARTER_CATEGORIES = ['Prints', 'Stickers', 'Pins', 'Charms', 'Zines']

export default function CategoryField({ form, products }) {
  const category = useWatch({ control: form.control, name: 'category' })
  const categories = [...new Set([...listCategories(products), ...STARTER_CATEGORIES])]
  const searchText = categories.includes(category) ? '' : normalizeText(category)
  const options = categories
    .filter((name) => normalizeText(name).includes(searchText))
    .map((name) => ({ value: name, label: name }))

  function selectCategory(name) {
    form.setValue('category', name, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <View>
      <FormTextField
        form={form}
        name="category"
        label="Category"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FilterChips
        label="Suggested categories"
        options={options}
        value={category}
        onChange={selectCategory}
        style={styles.suggestions}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  suggestions: { marginTop: SPACING.xs },
})
