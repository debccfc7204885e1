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

export const scenes = [
  buildScene('before-final-count'),
  buildScene('close-question', { buttonNames: ['Close event'] }),
  buildScene('closed', { eventName: 'Holiday Makers' }),
  buildScene('reopen-question', { eventName: 'Holiday Makers', buttonNames: ['Reopen'] }),
  buildScene('planning', { eventName: 'Spring Zine Fest' }),
  buildScene('extreme', { sample: 'extreme' }),
]
