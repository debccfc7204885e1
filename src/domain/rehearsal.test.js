import { createRehearsal, getRehearsalEndReason } from './rehearsal'

const event = { id: 'fair', status: 'planning' }

test.each([
  [event, 299_999, null],
  [event, 300_000, 'idle'],
  [event, -300_000, 'idle'],
  [{ ...event, id: 'other' }, 0, 'otherEvent'],
  [{ ...event, status: 'open' }, 0, 'floatCounted'],
])('in %j after %i ms the end reason is %p', (currentEvent, now, expectedReason) => {
  expect(getRehearsalEndReason(createRehearsal(event, 0), currentEvent, now)).toBe(expectedReason)
})
