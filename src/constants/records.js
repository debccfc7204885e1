// Enumerations and defaults of stored records.
export const EVENT_STATUSES = ['planning', 'open', 'closed']
export const COUNT_KINDS = ['opening', 'recount', 'closing']
export const TENDER_TYPES = ['cash', 'other', 'split']
export const VOID_KINDS = ['mistake', 'refund']
export const CASH_MOVEMENT_KINDS = ['in', 'out', 'break', 'refund']
export const WRITE_OFF_REASONS = ['damaged', 'lost']
export const QUEUE_NAMES = ['restock', 'packing', 'loadout']
export const THEME_MODES = ['system', 'light', 'dark']

export const DEFAULT_RESTOCK_THRESHOLD = 3
export const DEFAULT_PAYMENT_LABEL = 'Card/other'
