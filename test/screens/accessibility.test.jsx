import { fireEvent, render, screen } from '@testing-library/react-native'
import { Pressable, ScrollView, TextInput, View } from 'react-native'
import { closeEvent } from '../../src/database/eventRepository'
import { buildPickedFile, createBackupText, createFullEvent } from '../backupData'
import { createEvent, createTestDatabase, createVariant } from '../factories'
import { listBareStrings, listHostNodes } from '../hostTree'
import { flushUpdates, openTab, press, renderApp, renderEventTab } from '../renderApp'

const STOCK_MENU = 'More stock actions'
const IMPORT = [STOCK_MENU, 'Import from a spreadsheet']
const VARIANT_ROW = /^A5 Print, /
const CHIP = /^A5 Print 10/
const CART = /^Cart: /
const SALE_ROW = /^A5 Print, \$10/
const ALL_TABS = ['Stock', 'Sell', 'Expenses', 'Queues', 'Numbers'].map(
  (name) => () => openTab(name),
)

// Each path is a list of button names to press, or of functions that take the render's fixture.
const ROOT_PATHS = {
  Events: [],
  'the event form': ['New event', /^Start date,/],
  'the currency sheet': ['New event', /^Currency,/],
  'the other bill sheet': ['New event', 'Other bill or coin'],
  'Year in numbers': [() => pressFirst('Year in numbers')],
  'the guide and a plate': ['Guide', /plate 1,/],
  Settings: ['Settings', 'Erase all data'],
  'the event defaults': ['Settings', /^Event defaults/],
  Restore: ['Settings', /^Restore a backup/, chooseBackup],
}

const EVENT_PATHS = [
  ['the event details', 'Stock', [/Event details$/, 'Delete event']],
  ['the product form', 'Stock', ['Add a product', 'More options', 'Add a variant']],
  ['the product editor', 'Stock', ['Edit A5 Print']],
  ['Add stock', 'Stock', [VARIANT_ROW, 'Add stock']],
  ['Write off', 'Stock', [VARIANT_ROW, 'Write off']],
  ['the write-offs', 'Stock', [STOCK_MENU, 'Write-offs']],
  ['Copy products', 'Stock', [STOCK_MENU, 'Copy from another event', /^Copy from,/]],
  ['Paste rows', 'Stock', [...IMPORT, 'Paste rows']],
  ['the import preview and columns', 'Stock', [...IMPORT, chooseStockFile, /^Change columns/]],
  ['the deals', 'Stock', [/^Deals/, /^3 for/, /^Items/]],
  ['the cart and a typed total', 'Sell', [CHIP, CART, 'Type a total']],
  ['a custom item', 'Sell', [CHIP, CART, 'Custom item']],
  ['a sale and its bills', 'Sell', [CHIP, 'Pay with 20', 'Edit bills']],
  ['Cannot make change', 'Sell', [CHIP, 'Pay with 50', /^Record anyway/]],
  ['a recount', 'Cash', ['Recount']],
  ['Cash out', 'Cash', [() => pressFirst('Cash out'), () => press('Log as an expense', 'switch')]],
  ['Break a bill', 'Cash', ['Break a bill', 'Increase count of 20']],
  ['a past count', 'Cash', [/^Opening float, /]],
  ['a past movement', 'Cash', [/^Cash out, /]],
  ['a refund', 'Cash', ['Sales history', SALE_ROW, 'Void', 'Refund the buyer', 'Edit bills']],
  ['an expense', 'Expenses', [/^Booth, /]],
  ['a queue item', 'Queues', [/^Edit Prints/]],
  ['an empty checklist', 'Queues', [() => press('Packing', 'radio')]],
  ['an explanation', 'Numbers', [/^Net,/]],
  ['the final count', 'Numbers', ['Close out', 'Count the drawer']],
]

function pressFirst(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0])
  return flushUpdates()
}

async function chooseFile({ services }, text, expectedText) {
  services.filePicker.pickFile.mockResolvedValueOnce(buildPickedFile(text))
  await press('Choose a file')
  await screen.findByText(expectedText)
}

async function chooseBackup(fixture) {
  await chooseFile(fixture, await createBackupText(fixture.database, {}), 'In this backup')
}

function chooseStockFile(fixture) {
  return chooseFile(fixture, 'Item,Price,Qty\nFox pin,12,4', 'Ready to add')
}

/** Returns { database, eventId } for an event with a row in every table, beside a planned one. */
async function createEvents() {
  const database = await createTestDatabase()
  const plannedEventId = await createEvent(database, { name: 'Spring Zine Fest' })
  await createVariant(database, plannedEventId, { label: 'Zine' })
  const { eventId } = await createFullEvent(database)
  return { database, eventId }
}

function getText(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('')
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel
}

function findProblem(node) {
  const { type, props } = node
  if (type === 'RCTScrollView' && props.keyboardShouldPersistTaps !== 'handled') {
    return 'scroll view without keyboardShouldPersistTaps'
  }
  // A text input has its role from the platform, and a pressable reads its text without a label.
  if (type === 'TextInput' && !getLabel(node)?.trim()) return 'text input without a label'
  if (!props.onClick || props['aria-hidden']) return null
  if (!(props.role ?? props.accessibilityRole)) return 'pressable without a role'
  return /[\p{L}\p{N}]/u.test(getLabel(node) ?? getText(node)) ? null : 'pressable without a label'
}

function listProblems() {
  const nodeProblems = listHostNodes()
    .filter(findProblem)
    .map((node) => `${findProblem(node)}: ${getText(node).slice(0, 60)}`)
  return [...nodeProblems, ...listBareStrings().map(({ text }) => `bare string: "${text}"`)]
}

/** Returns the problems found before the first step and after each one. */
async function listProblemsAlongPath(fixture, steps) {
  const problems = listProblems()
  for (const step of steps) {
    await (typeof step === 'function' ? step(fixture) : press(step))
    problems.push(...listProblems())
  }
  return [...new Set(problems)]
}

test('the check reports each kind of problem', () => {
  render(
    <ScrollView>
      <Pressable aria-label="Sell" />
      <Pressable role="button" />
      <TextInput />
      <View>{0}</View>
    </ScrollView>,
  )

  expect(listProblems()).toEqual([
    expect.stringContaining('scroll view without'),
    expect.stringContaining('pressable without a role'),
    expect.stringContaining('pressable without a label'),
    expect.stringContaining('text input without a label'),
    'bare string: "0"',
  ])
})

test.each(Object.entries(ROOT_PATHS))('no problem is found in %s', async (_name, steps) => {
  const fixture = await renderApp(await createEvents())

  expect(await listProblemsAlongPath(fixture, steps)).toEqual([])
})

test.each(EVENT_PATHS)('no problem is found in %s', async (_name, tabName, steps) => {
  const fixture = await renderEventTab(tabName, await createEvents())

  expect(await listProblemsAlongPath(fixture, steps)).toEqual([])
})

test('no problem is found in a planned event', async () => {
  const { database } = await createEvents()
  const fixture = await renderEventTab('Cash', { database, eventName: 'Spring Zine Fest' })

  expect(await listProblemsAlongPath(fixture, ALL_TABS)).toEqual([])
})

test('no problem is found in a closed event', async () => {
  const { database, eventId } = await createEvents()
  await closeEvent(database, eventId)
  const fixture = await renderEventTab('Cash', { database })

  expect(await listProblemsAlongPath(fixture, [...ALL_TABS, 'Report', 'Export CSV'])).toEqual([])
})
