// The rarely changed fields of a variant, behind a disclosure button.
import { useState } from 'react'
import { get, useController, useFormState } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import Button from '../../../components/Button'
import Field from '../../../components/Field'
import FormNumberField from '../../../components/FormNumberField'
import HuePicker from '../../../components/HuePicker'
import ToggleRow from '../../../components/ToggleRow'
import { SPACING } from '../../../constants/theme'
import PhotoButton from './PhotoButton'

/** variant is an item of useVariantList. hasPhoto offers a photo apart from the product's. */
export default function VariantOptions({ form, variant, hasPhoto }) {
  const { control } = form
  const path = `variants.${variant.index}`
  const { field: chipColor } = useController({ control, name: `${path}.chipColor` })
  const { field: isHidden } = useController({ control, name: `${path}.isHidden` })
  const { errors } = useFormState({ control, name: path })
  const [isOpen, setIsOpen] = useState(false)
  const hasError = get(errors, `${path}.restockThreshold`) || get(errors, `${path}.restockedQty`)
  if (hasError && !isOpen) setIsOpen(true)

  return (
    <View>
      <Button
        variant="text"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label="More options"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.disclosure}
      />
      {isOpen && (
        <View style={styles.fields}>
          {hasPhoto && (
            <Field label="Variant photo" hint="Shown in place of the product’s photo.">
              <PhotoButton form={form} pathPrefix={`${path}.`} subject="variant" />
            </Field>
          )}
          <Field label="Chip color">
            <HuePicker label="Chip color" value={chipColor.value} onChange={chipColor.onChange} />
          </Field>
          <FormNumberField
            form={form}
            name={`${path}.restockThreshold`}
            label="Restock below"
            hint="Suggest a restock when fewer than this are left. 0 turns it off."
          />
          {variant.isStored && (
            <FormNumberField
              form={form}
              name={`${path}.restockedQty`}
              label="Added since opening"
              hint="Correct it here if you added the wrong number."
            />
          )}
          <ToggleRow
            title="Hide from Sell"
            subtitle="It stays in your figures."
            value={isHidden.value}
            onChange={isHidden.onChange}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  disclosure: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
  fields: { gap: SPACING.lg, marginTop: SPACING.lg },
})
