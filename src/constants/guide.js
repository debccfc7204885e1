// The guide's topics, and the plates that other screens link to.

export const GUIDE_TOPICS = [
  { name: 'Applying and budgeting', shortName: 'Applying', hue: 'blue' },
  { name: 'Pricing', shortName: 'Pricing', hue: 'amber' },
  { name: 'Making and stocking', shortName: 'Stock', hue: 'violet' },
  { name: 'Display', shortName: 'Display', hue: 'pink' },
  { name: 'Packing and travel', shortName: 'Travel', hue: 'cyan' },
  { name: 'Selling', shortName: 'Selling', hue: 'blue' },
  { name: 'Cash and payments', shortName: 'Cash', hue: 'green' },
  { name: 'Health and safety', shortName: 'Safety', hue: 'pink' },
  { name: 'After the show', shortName: 'After', hue: 'slate' },
]

export const LINKED_PLATE_IDS = { floatCount: 61, pricing: 11, closeout: 81 }
