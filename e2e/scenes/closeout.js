// Closeout before and after closing.
import { clickButton, openEventTab } from '../actions'

async function openCloseout(page, eventName) {
  await openEventTab(page, 'Numbers', eventName)
  await clickButton(page, /^(Close out|Report)$/)
}

function buildScene(name, { sample = true, eventName, buttonNames = [] } = {}) {
  return {
    name,
    sample,
    async run(page) {
      await openCloseout(page, eventName)
      for (const buttonName of buttonNames) await clickButton(page, buttonName)
    },
  }
}

// The preview prints through an iframe that it appends to the body.
async function failPdfExport(page) {
  await openCloseout(page, 'Holiday Makers')
  await page.evaluate(() => {
    document.body.append = () => {
      throw new Error('Injected print failure')
    }
  })
  await clickButton(page, 'Export PDF')
}

export const scenes = [
  buildScene('before-final-count'),
  buildScene('close-question', { buttonNames: ['Close event'] }),
  buildScene('closed', { eventName: 'Holiday Makers' }),
  buildScene('reopen-question', { eventName: 'Holiday Makers', buttonNames: ['Reopen'] }),
  { name: 'pdf-error', sample: true, run: failPdfExport },
  buildScene('planning', { eventName: 'Spring Zine Fest' }),
  buildScene('extreme', { sample: 'extreme' }),
]
