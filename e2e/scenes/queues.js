// The Queues tab, its empty states and its sheets.
import { expect } from '@playwright/test'
import { clickButton, failDatabase, openEventTab } from '../actions'

const GESTURE_DELAY_MS = 500

async function openQueue(page, queueName, eventName) {
  await openEventTab(page, 'Queues', eventName)
  await page.getByRole('radio', { name: queueName }).click()
}

async function suggestRestock(page) {
  await openQueue(page, 'Restock')
  await clickButton(page, 'Suggest restock')
  await page.getByRole('checkbox', { name: 'Business cards' }).click()
  await page.getByRole('status').waitFor()
  await page.getByRole('status').waitFor({ state: 'hidden' })
}

async function addItem(page, text) {
  const field = page.getByLabel('Add an item')
  await field.fill(text)
  await field.press('Enter')
  await expect(page.getByText(text, { exact: true })).toBeInViewport()
}

async function addStarterChecklist(page) {
  await openQueue(page, 'Packing')
  await clickButton(page, 'Use starter checklist')
  await page.getByTestId('drag-handle').first().waitFor()
}

async function dragRow(page, fromIndex, toIndex) {
  const handles = page.getByTestId('drag-handle')
  // The grid accepts a drag only after it has measured its rows, and reorders on animation frames.
  await page.waitForTimeout(GESTURE_DELAY_MS)
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox()
  await handles.nth(fromIndex).hover()
  await page.mouse.down()
  await page.waitForTimeout(GESTURE_DELAY_MS)
  await page.mouse.move(x + width / 2, y + height / 4, { steps: 20 })
  await page.waitForTimeout(GESTURE_DELAY_MS)
  await page.mouse.up()
  await page.waitForTimeout(GESTURE_DELAY_MS)
}

export const scenes = [
  {
    name: 'restock',
    sample: true,
    async run(page) {
      await suggestRestock(page)
    },
  },
  {
    name: 'edit-linked',
    sample: true,
    async run(page) {
      await suggestRestock(page)
      await page
        .getByRole('button', { name: /, Bring / })
        .first()
        .click()
    },
  },
  { name: 'empty-packing', sample: true, run: (page) => openQueue(page, 'Packing') },
  {
    name: 'dragged',
    sample: true,
    async run(page) {
      await addStarterChecklist(page)
      await dragRow(page, 1, 0)
      await page.getByRole('radio', { name: 'Restock' }).click()
      await page.getByRole('radio', { name: 'Packing' }).click()
      await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName(/^Photo ID/)
    },
  },
  {
    name: 'earlier-list',
    sample: true,
    async run(page) {
      await openQueue(page, 'Load-out', 'Spring Zine Fest')
      await clickButton(page, 'Copy an earlier list')
    },
  },
  {
    name: 'long',
    sample: true,
    async run(page) {
      await addStarterChecklist(page)
      for (let boxNumber = 1; boxNumber <= 30; boxNumber++) await addItem(page, `Box ${boxNumber}`)
      await page.getByRole('radio', { name: 'Restock' }).click()
      await page.getByRole('radio', { name: 'Packing' }).click()
    },
  },
  {
    name: 'write-error',
    sample: true,
    async run(page) {
      await openQueue(page, 'Restock')
      await page.getByRole('checkbox', { name: 'Business cards' }).waitFor()
      await page.getByLabel('Add an item').fill('Backing boards')
      await failDatabase(page)
      await clickButton(page, 'Add to Restock')
    },
  },
  {
    name: 'extreme',
    sample: 'extreme',
    async run(page) {
      await openQueue(page, 'Restock')
      await clickButton(page, 'Add to Restock')
    },
  },
  { name: 'closed', sample: 'extreme', run: (page) => openQueue(page, 'Restock', /^A\/B/) },
]
