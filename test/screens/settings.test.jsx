import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { DARK_COLORS } from '../../src/constants/theme'
import { listEvents } from '../../src/database/eventRepository'
import { loadSettings, updateStoredSettings } from '../../src/database/settingsStorage'
import { chooseCurrency, toggleOptions } from '../eventFormActions'
import { countAllRows, createOpenEvent, createSale, failNextWrite } from '../factories'
import { enterText, press, renderApp } from '../renderApp'

async function renderSettings(options) {
  const result = await renderApp(options)
  await press('Settings')
  return result
}

async function renderSettingsWithData() {
  const { database, variant } = await createOpenEvent()
  await createSale(database, { variant })
  await updateStoredSettings({ themeMode: 'dark', defaultCurrency: 'EUR' })
  return renderSettings({ database })
}

async function createEventFromEmptyList(database) {
  await press('Create an event')
  await enterText('Event name', 'Spring Zine Fest')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))
  await screen.findByText('No products yet')
  const [event] = await listEvents(database)
  return event
}

function failNextSettingsWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC: injected failure'))
}

test('the notes and the version are shown', async () => {
  await renderSettings({ services: { appVersion: '2.3.4' } })

  expect(screen.getByText(/imports no data from earlier versions/)).toBeOnTheScreen()
  expect(screen.getByText(/sends nothing.*device backup may hold a copy/)).toBeOnTheScreen()
  expect(screen.getByText('Alley Desk 2.3.4')).toBeOnTheScreen()
})

test('the theme applies at once and is stored', async () => {
  await renderSettings()

  await press('Dark', 'radio')

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_COLORS.text })
  expect(await loadSettings()).toMatchObject({ themeMode: 'dark' })
})

test('Confirm each sale starts off and is stored when switched on', async () => {
  await renderSettings()
  expect(screen.getByRole('switch', { name: 'Confirm each sale' })).not.toBeChecked()

  await press('Confirm each sale', 'switch')

  expect(screen.getByRole('switch', { name: 'Confirm each sale' })).toBeChecked()
  expect(await loadSettings()).toMatchObject({ confirmsEachSale: true })
})

test('a setting that cannot be stored is reported and unchanged', async () => {
  await renderSettings()
  failNextSettingsWrite()

  await press('Confirm each sale', 'switch')

  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: 'Confirm each sale' })).not.toBeChecked()
})

describe('event defaults', () => {
  test('take precedence over the locale in a new event', async () => {
    const { database } = await renderSettings()
    await press(/^Event defaults/)
    await chooseCurrency('JPY')
    await toggleOptions(['¥50', '¥2,000', 'PayPay'])
    await press('Save')
    await press('Back')

    expect(await createEventFromEmptyList(database)).toMatchObject({
      currency: 'JPY',
      denominations: [100, 500, 1000, 2000, 5000, 10000],
      paymentLabels: ['PayPay'],
    })
  })

  test('keep the input when they cannot be stored', async () => {
    await renderSettings()
    await press(/^Event defaults/)
    await toggleOptions(['Venmo'])
    failNextSettingsWrite()

    await press('Save')

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: 'Venmo' })).toBeChecked()
  })
})

test('Back up everything shares a file that holds the events', async () => {
  const { services } = await renderSettingsWithData()

  await press(/^Back up everything/)

  expect(services.fileExporter.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileType: 'json', text: expect.stringContaining('Winter Comic') }),
  )
})

test('Restore a backup opens Restore', async () => {
  await renderSettings()

  await press(/^Restore a backup/)

  expect(screen.getByRole('heading', { name: /^Restore/ })).toBeOnTheScreen()
})

describe('Erase all data', () => {
  async function chooseEraseOption(label) {
    await press('Erase all data')
    await press(label)
  }

  async function eraseWithoutBackup() {
    await chooseEraseOption('Continue without a backup')
    await press('Erase everything')
  }

  test('leaves no row, key or exported file', async () => {
    const { database, services } = await renderSettingsWithData()
    services.fileExporter.deleteExportedFiles.mockClear()

    await eraseWithoutBackup()

    expect(await countAllRows(database)).toBe(0)
    expect(await AsyncStorage.getAllKeys()).toEqual([])
    expect(services.fileExporter.deleteExportedFiles).toHaveBeenCalledTimes(1)
  })

  test('leaves the app usable at once, with default settings', async () => {
    const { database } = await renderSettingsWithData()

    await eraseWithoutBackup()

    expect(await createEventFromEmptyList(database)).toMatchObject({ currency: 'USD' })
  })

  test('keeps everything when cancelled', async () => {
    const { database } = await renderSettingsWithData()

    await chooseEraseOption('Cancel')

    expect(await listEvents(database)).toHaveLength(1)
  })

  test('keeps everything when the second question is cancelled', async () => {
    const { database } = await renderSettingsWithData()

    await chooseEraseOption('Continue without a backup')
    await press('Cancel')

    expect(await listEvents(database)).toHaveLength(1)
  })

  test('after a backup asks again before erasing', async () => {
    const { database, services } = await renderSettingsWithData()

    await chooseEraseOption('Back up first')
    expect(services.fileExporter.shareTextFile).toHaveBeenCalledTimes(1)
    expect(await listEvents(database)).toHaveLength(1)

    await press('Erase everything')
    expect(await countAllRows(database)).toBe(0)
  })

  test('stops when the backup fails', async () => {
    const { database, services } = await renderSettingsWithData()
    services.fileExporter.shareTextFile.mockRejectedValueOnce(new Error('ENOSPC'))

    await chooseEraseOption('Back up first')

    expect(screen.queryByRole('button', { name: 'Erase everything' })).toBeNull()
    expect(await listEvents(database)).toHaveLength(1)
  })

  test('reports a failed write and keeps the records and settings', async () => {
    const { database } = await renderSettingsWithData()
    failNextWrite(database)

    await eraseWithoutBackup()

    expect(screen.getByText('Could not erase everything, try again')).toBeOnTheScreen()
    expect(await listEvents(database)).toHaveLength(1)
    expect(await loadSettings()).toMatchObject({ themeMode: 'dark' })
  })

  test('reports exported files that could not be deleted', async () => {
    const { services } = await renderSettingsWithData()
    services.fileExporter.deleteExportedFiles.mockRejectedValueOnce(new Error('EACCES'))

    await eraseWithoutBackup()

    expect(screen.getByText('Could not erase everything, try again')).toBeOnTheScreen()
  })
})
