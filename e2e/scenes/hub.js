import { openEventTab } from '../actions'
export const scenes = [
  { name: 'hub', sample: true, run: (page) => openEventTab(page, 'Sell') },
  { name: 'hubx', sample: 'extreme', run: (page) => openEventTab(page, 'Expenses') },
]
