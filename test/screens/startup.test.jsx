import { render, screen } from '@testing-library/react-native'
import App from '../../App'
import { createTestConnection } from '../createTestConnection'
import { createOpenEvent } from '../factories'
import { createFakeServices } from '../fakeServices'
import { press, renderEventTab } from '../renderApp'

function renderWithFailedOpen() {
  const openDatabase = jest
    .fn(async () => createTestConnection())
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
  render(<App services={createFakeServices({ openDatabase })} />)
}

test('a database that cannot be opened is reported', async () => {
  renderWithFailedOpen()

  expect(await screen.findByText('Could not open your records')).toBeOnTheScreen()
})

test('Retry opens the database again', async () => {
  renderWithFailedOpen()

  await press('Retry')

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen()
})

test('a second mount reuses the open database', async () => {
  const services = createFakeServices({ openDatabase: jest.fn(async () => createTestConnection()) })
  render(<App services={services} />)
  await screen.findByText('No events yet')
  screen.unmount()

  render(<App services={services} />)
  await screen.findByText('No events yet')

  expect(services.openDatabase).toHaveBeenCalledTimes(1)
})

test('a database from a newer version asks for an update', async () => {
  const connection = createTestConnection()
  await connection.execAsync('PRAGMA user_version = 999')

  render(<App services={createFakeServices({ openDatabase: async () => connection })} />)

  expect(await screen.findByText('Update Alley Desk')).toBeOnTheScreen()
})

test('Back leaves the event from any tab', async () => {
  const { database } = await createOpenEvent()
  await renderEventTab('Queues', { database })

  await press('Back')

  expect(screen.getByRole('heading', { name: 'Events' })).toBeOnTheScreen()
})
