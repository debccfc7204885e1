// The events of each sample scenario. startOffset is in days from today.
import { EXTREME_PRODUCTS, SAMPLE_PRODUCTS } from './sampleCatalog'

const USD_EVENT = {
  currency: 'USD',
  products: SAMPLE_PRODUCTS,
  deals: [{ productName: 'Sticker', tiers: [{ qty: 3, price: 1000 }] }],
  floatCounts: { 25: 12, 100: 100, 500: 20, 1000: 8 },
}

function buildClosedEvent(name, venue, startOffset, dayCount, saleCount, boothFee) {
  const expenses = [
    { category: 'booth', amount: boothFee, note: 'Table fee' },
    { category: 'travel', amount: 3200 * dayCount, note: 'Train' },
  ]
  return { ...USD_EVENT, name, venue, startOffset, dayCount, saleCount, expenses, isClosed: true }
}

const DEFAULT_EVENTS = [
  {
    ...USD_EVENT,
    name: 'Winter Comic Fair',
    venue: 'Hall B, table 41',
    startOffset: -1,
    dayCount: 3,
    saleCount: 84,
    hasArtwork: true,
    expenses: [
      { category: 'booth', amount: 28000, note: 'Table fee and badge' },
      { category: 'lodging', amount: 16500, note: 'Hotel, shared room' },
      { category: 'travel', amount: 6400, note: 'Train' },
      { category: 'food', amount: 1850, note: 'Lunch' },
    ],
    queueItems: [
      { queue: 'restock', text: 'Print sleeves, A5' },
      { queue: 'restock', text: 'Business cards' },
      { queue: 'loadout', text: 'Count the cash box' },
      { queue: 'loadout', text: 'Take down the banner' },
    ],
  },
  {
    ...USD_EVENT,
    name: 'Spring Zine Fest',
    venue: 'Old Tram Depot',
    startOffset: 62,
    dayCount: 2,
    floatCounts: null,
    expenses: [{ category: 'booth', amount: 8500, note: 'Half table' }],
  },
  buildClosedEvent('Holiday Makers', 'Town Hall', -36, 1, 62, 12000),
  buildClosedEvent('Harbor Anime Con', 'Pier 9', -86, 3, 140, 35000),
  buildClosedEvent('Ink & Paper Day', 'City Library', -141, 1, 7, 9000),
]

const EXTREME_EVENT = {
  currency: 'JPY',
  venue: 'International Exhibition Center, East Hall 7, row M, seat 41',
  paymentLabels: ['Contactless terminal', 'PayPay', 'Suica', 'Bank transfer'],
  products: EXTREME_PRODUCTS,
  deals: [{ productName: 'Sticker', tiers: [{ qty: 4, price: 1000 }] }],
  floatCounts: { 100: 2_500, 500: 400, 1000: 900, 5000: 120 },
  dayCount: 3,
  saleCount: 120,
  expenses: [{ category: 'lodging', amount: 100_000_000, note: 'A very long note. '.repeat(27) }],
  queueItems: [{ queue: 'restock', text: 'A very long reminder. '.repeat(22) }],
}

const EXTREME_EVENTS = [
  {
    ...EXTREME_EVENT,
    name: 'The 41st International Festival of Comics, Zines and Prints!',
    startOffset: -1,
  },
  { ...EXTREME_EVENT, name: 'A/B <b>"Fair"</b> 同人 🎨', startOffset: -40, isClosed: true },
]

export const SAMPLE_SCENARIOS = { default: DEFAULT_EVENTS, extreme: EXTREME_EVENTS }
