// Records damaged or lost units of a variant.
import { useState } from 'react'

import SegmentedControl from '../../components/SegmentedControl'
import { WRITE_OFF_REASON_LABELS } from '../../constants/recordLabels'
import { WRITE_OFF_REASONS } from '../../constants/records'
import { recordWriteOff } from '../../database/writeOffRepository'
import { useRecordId } from '../../hooks/useRecordId'
import QtySheet from './QtySheet'

const REASON_OPTIONS = WRITE_OFF_REASONS.map((value) => ({
  value,
  label: WRITE_OFF_REASON_LABELS[value],
}))

export default function WriteOffSheet({ variant, onClose }) {
  const id = useRecordId()
  const [reason, setReason] = useState(WRITE_OFF_REASONS[0])
  return (
    <QtySheet
      title="Write off"
      variant={variant}
      initialQty="1"
      hint="They leave your stock and do not count as sold."
      saveQty={(database, qty) =>
        recordWriteOff(database, { id, variantId: variant.id, qty, reason })
      }
      describeResult={(qtyText) => `Wrote off ${qtyText} of ${variant.label}`}
      onClose={onClose}
    >
      <SegmentedControl
        label="Reason"
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
    </QtySheet>
  )
}
