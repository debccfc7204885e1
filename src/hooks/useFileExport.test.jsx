import { act, screen } from '@testing-library/react-native'
import { press } from '../../test/renderApp'
import { renderControl } from '../../test/renderControl'
import Button from '../components/Button'
import { useFileExport } from './useFileExport'

const FILE = { fileName: 'Backup.json', text: '{}' }

function ExportButton({ createFile }) {
  const { exportFile } = useFileExport({ createFile, fileType: 'json', noun: 'backup' })
  return <Button label="Export" onPress={() => exportFile()} />
}

/** Starts an export that reports 40% after elapsedMs. Returns a function that completes it. */
async function startExport(elapsedMs) {
  let resolveFile
  function createFile(_database, { onProgress }) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + elapsedMs)
    onProgress(0.4)
    Date.now.mockRestore()
    return new Promise((resolve) => (resolveFile = resolve))
  }
  renderControl(<ExportButton createFile={createFile} />)
  await press('Export')
  return () => act(async () => resolveFile(FILE))
}

test('a slow export shows its progress', async () => {
  await startExport(2000)

  expect(screen.getByText('Making the backup: 40%')).toBeOnTheScreen()
})

test('the progress message is removed when the file is ready', async () => {
  const completeExport = await startExport(2000)

  await completeExport()

  expect(screen.queryByText(/^Making the backup/)).toBeNull()
})

test('a quick export shows no progress', async () => {
  await startExport(0)

  expect(screen.queryByText(/^Making the backup/)).toBeNull()
})
