// The guide's list and its reading view.
import { clickButton } from '../actions'

function buildScene(name, query, runAfterSearch) {
  async function run(page) {
    await clickButton(page, 'Guide')
    await page.getByRole('searchbox').fill(query)
    await runAfterSearch?.(page)
  }
  return { name, sample: false, run }
}

export const scenes = [
  buildScene('list', ''),
  buildScene('search', 'change'),
  buildScene('no-results', 'xylophone'),
  buildScene('no-results-in-topic', 'counterfeit', (page) =>
    page.getByRole('radio', { name: 'Pricing' }).click(),
  ),
  buildScene('plate', 'how much change', (page) => clickButton(page, /plate 61,/)),
  buildScene('plate-steps', 'closeout', (page) => clickButton(page, /plate 81,/)),
  buildScene('plate-related', '', async (page) => {
    await clickButton(page, /plate 2,/)
    await page.getByRole('button', { name: /plate 31,/ }).scrollIntoViewIfNeeded()
  }),
]
