// Settings and the event defaults.
import { clickButton } from '../actions'

function buildScene(name, ...buttonNames) {
  async function run(page) {
    for (const buttonName of ['Settings', ...buttonNames]) await clickButton(page, buttonName)
  }
  return { name, sample: false, run }
}

export const scenes = [
  buildScene('settings'),
  buildScene('event-defaults', /^Event defaults/),
  buildScene('erase', 'Erase all data'),
  buildScene('erase-confirm', 'Erase all data', 'Continue without a backup'),
]
