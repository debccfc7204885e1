// The fields of a product's only variant. Its own name and photo appear only if it has them.
import { useState } from 'react'

import VariantFields from './VariantFields'
import VariantOptions from './VariantOptions'

/** children render between the main fields and the options. */
export default function SoleVariantFields({ form, variant, children }) {
  // Read once, so that clearing a value does not remove its field.
  const [{ label, photoId, newPhoto }] = useState(() => ({ ...form.getValues('variants.0') }))
  return (
    <>
      <VariantFields form={form} index={0} hasLabel={label !== ''} />
      {children}
      <VariantOptions form={form} variant={variant} hasPhoto={Boolean(photoId || newPhoto)} />
    </>
  )
}
