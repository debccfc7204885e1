// Year in numbers.
import { scrollToHeading } from '../actions'

async function openYear(page) {
  await page.getByRole('button', { name: 'Year in numbers' }).first().click()
}

export const scenes = [
  { name: 'events-compared', sample: true, run: openYear },
  {
    name: 'best-sellers-and-expenses',
    sample: true,
    async run(page) {
      await openYear(page)
      await scrollToHeading(page, 'Best sellers')
    },
  },
  { name: 'extreme', sample: 'extreme', run: openYear },
]
