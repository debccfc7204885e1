// The Expenses tab and the expense form.
import { clickButton, openEventTab } from '../actions'

function openExpenses(page, eventName) {
  return openEventTab(page, 'Expenses', eventName)
}

async function openNewExpense(page) {
  await openExpenses(page)
  await clickButton(page, 'Add an expense')
}

async function confirmDelete(page, expenseName) {
  await clickButton(page, expenseName)
  await clickButton(page, 'Delete expense')
}

export const scenes = [
  { name: 'list', sample: true, run: (page) => openExpenses(page) },
  { name: 'extreme', sample: 'extreme', run: (page) => openExpenses(page) },
  { name: 'closed', sample: true, run: (page) => openExpenses(page, 'Holiday Makers') },
  {
    name: 'empty',
    sample: true,
    async run(page) {
      await openExpenses(page, 'Spring Zine Fest')
      await confirmDelete(page, /^Booth, /)
      await clickButton(page, 'Delete')
      await page.getByText('No costs logged').waitFor()
    },
  },
  { name: 'form-new', sample: true, run: openNewExpense },
  {
    name: 'form-errors',
    sample: true,
    async run(page) {
      await openNewExpense(page)
      await page.getByLabel('Amount').fill('1,000')
      await clickButton(page, 'Save')
    },
  },
  {
    name: 'form-delete',
    sample: true,
    async run(page) {
      await openExpenses(page)
      await confirmDelete(page, /^Lodging, /)
    },
  },
]
