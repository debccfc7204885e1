// The fields that every variant needs.
import FormMoneyField from '../../../components/FormMoneyField'
import FormNumberField from '../../../components/FormNumberField'
import FormTextField from '../../../components/FormTextField'
import { useEvent } from '../../../context/EventContext'
import FieldRow from '../FieldRow'

export default function VariantFields({ form, index, hasLabel }) {
  const { money } = useEvent()
  const path = `variants.${index}`
  return (
    <>
      {hasLabel && (
        <FormTextField
          form={form}
          name={`${path}.label`}
          nextName={`${path}.price`}
          label="Variant name"
          placeholder="Its size or design"
          autoCapitalize="words"
        />
      )}
      <FieldRow>
        <FormMoneyField
          form={form}
          name={`${path}.price`}
          nextName={`${path}.unitCost`}
          label="Price"
          money={money}
          placeholder=""
        />
        <FormMoneyField
          form={form}
          name={`${path}.unitCost`}
          nextName={`${path}.openingQty`}
          label="Unit cost"
          money={money}
        />
      </FieldRow>
      <FormNumberField
        form={form}
        name={`${path}.openingQty`}
        label="Opening quantity"
        placeholder="How many you are bringing"
      />
    </>
  )
}
