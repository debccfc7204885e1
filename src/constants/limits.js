// Input limits. Amounts are integer minor units.
export const MAX_NAME_LENGTH = 60
export const MAX_NOTE_LENGTH = 500
export const MAX_PRICE = 1_000_000
export const MAX_QTY = 9_999
export const MAX_SELLING_HOURS_PER_DAY = 24
export const MAX_EVENT_DAYS = 366
export const MAX_VARIANTS_PER_EVENT = 2_000
export const MAX_EXPENSE_AMOUNT = 100_000_000

export const MAX_DENOMINATIONS_PER_EVENT = 20
export const MAX_DENOMINATION = 1_000_000
export const MAX_PIECES_PER_COUNT = 9_999
export const MAX_PIECES_PER_TENDER = 100
export const MAX_CHANGE_DUE = 1_000_000

export const MAX_PAYMENT_LABELS = 4
export const MAX_PAYMENT_LABEL_LENGTH = 20
export const MAX_DEAL_TIERS = 6
export const MAX_DEAL_QTY = 99

export const MAX_STOCK_FILE_BYTES = 5 * 1024 * 1024
export const MAX_STOCK_FILE_ROWS = 5_000
export const MAX_BACKUP_FILE_BYTES = 100 * 1024 * 1024
