// The quantity and price of each tier of a deal.
import { useFieldArray, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Button from '../../../components/Button'
import FormMoneyField from '../../../components/FormMoneyField'
import FormNumberField from '../../../components/FormNumberField'
import IconButton from '../../../components/IconButton'
import Notice from '../../../components/Notice'
import { MAX_DEAL_TIERS } from '../../../constants/limits'
import { SPACING } from '../../../constants/theme'
import { useEvent } from '../../../context/EventContext'
import { dealSchema } from '../../../domain/schemas/stock'
import FieldRow from '../FieldRow'
import { BLANK_TIER_VALUES, createTierFormSchema } from './dealValues'
import TierSaving from './TierSaving'

/** variants are the chosen items, against which each tier's saving is shown. */
export default function TierFields({ form, variants }) {
  const { control } = form
  const { money } = useEvent()
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' })
  const tierSchema = createTierFormSchema(money)
  const parsedTiers = useWatch({ control, name: 'tiers' }).map(
    (values) => tierSchema.safeParse(values).data,
  )
  const validTiers = parsedTiers.filter(Boolean)
  // The form revalidates only the edited field, which would leave an error about the list stale.
  const listError =
    validTiers.length > 1 ? dealSchema.shape.tiers.safeParse(validTiers).error : null

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.tier}>
          <View style={styles.row}>
            <FieldRow style={styles.fields}>
              <FormNumberField
                form={form}
                name={`tiers.${index}.qty`}
                nextName={`tiers.${index}.price`}
                label="How many"
                aria-label={`How many, price ${index + 1}`}
              />
              <FormMoneyField
                form={form}
                name={`tiers.${index}.price`}
                label="For"
                aria-label={`Deal price ${index + 1}`}
                money={money}
                placeholder=""
              />
            </FieldRow>
            {fields.length > 1 && (
              <IconButton
                icon="x"
                tone="secondary"
                label={`Remove price ${index + 1}`}
                onPress={() => remove(index)}
                style={styles.remove}
              />
            )}
          </View>
          {parsedTiers[index] && variants.length > 0 && (
            <TierSaving tier={parsedTiers[index]} tiers={validTiers} variants={variants} />
          )}
        </View>
      ))}
      <Notice tone="danger" message={listError?.issues[0].message} />
      {fields.length < MAX_DEAL_TIERS && (
        <Button
          variant="outline"
          icon="plus"
          label="Add another price"
          onPress={() => append(BLANK_TIER_VALUES)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tier: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  fields: { flex: 1 },
  // Aligns the button with the inputs, below their labels.
  remove: { marginTop: 27 },
})
