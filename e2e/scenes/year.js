// Year in numbers.
import { scrollToHeading } from '../actions'

async function openYear(page) {
  await page.getByRole('button', { name: 'Year in numbers' }).first().click()
}

async function openEarliestYear(page) {
  await openYear(page)
  await page.getByRole('radiogroup', { name: 'Year' }).getByRole('radio').last().click()
}

export const scenes = [
  { name: 'first-year', sample: true, run: openEarliestYear },
  {
    name: 'best-sellers-and-expenses',
    sample: true,
    async run(page) {
      await openEarliestYear(page)
      await scrollToHeading(page, 'Best sellers')
    },
  },
  { name: 'extreme', sample: 'extreme', run: openYear },
]
