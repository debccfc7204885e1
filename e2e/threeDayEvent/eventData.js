// The event and the stock of the three-day test. Amounts are in cents.

// Selling starts at 17:00, which is already the next day in UTC, and Sunday begins daylight time.
export const TIME_ZONE = 'America/Los_Angeles'
export const DAYS = [
  { weekday: 'Fri', startTime: '2031-03-07T17:00:00-08:00' },
  { weekday: 'Sat', startTime: '2031-03-08T17:00:00-08:00' },
  { weekday: 'Sun', startTime: '2031-03-09T17:00:00-07:00' },
]

export const EVENT = {
  name: 'Harbour Comic Weekend',
  endDate: '2031-03-09',
  hoursPerDay: 6,
  paymentLabels: ['Card', 'Venmo'],
}

export const PRINT = { name: 'Heron print', price: 1200, unitCost: 250, openingQty: 20 }
export const STICKER = { name: 'Frog sticker', price: 400, unitCost: 40, openingQty: 40 }
export const PIN = { name: 'Moth pin', price: 900, unitCost: 300, openingQty: 5 }
export const COMMISSION = { name: 'Cat portrait', price: 3500, unitCost: 0 }

export const STICKER_TIERS = [
  { qty: 3, price: 1000 },
  { qty: 5, price: 1500 },
]
export const RESTOCKED_PIN_QTY = 3
export const WRITTEN_OFF_PRINT_QTY = 2
