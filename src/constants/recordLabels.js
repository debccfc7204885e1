// What the vendor calls each kind of count, cash movement, void and write-off.
export const COUNT_KIND_LABELS = {
  opening: 'Opening float',
  recount: 'Recount',
  closing: 'Final count',
}

export const MOVEMENT_KIND_LABELS = {
  in: 'Cash in',
  out: 'Cash out',
  break: 'Break a bill',
  refund: 'Refund',
}

export const VOID_KIND_LABELS = { mistake: 'Voided', refund: 'Refunded' }

export const WRITE_OFF_REASON_LABELS = { damaged: 'Damaged', lost: 'Lost' }
