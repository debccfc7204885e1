import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { fileExporter } from './fileExporter'

jest.mock('expo-sharing')

async function shareText(options) {
  await fileExporter.shareTextFile({ fileName: 'Sales', text: 'a,b', fileType: 'csv', ...options })
  const [uri, shareOptions] = shareAsync.mock.lastCall
  return { file: new File(uri), shareOptions }
}

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'file')
  file.create({ intermediates: true, overwrite: true })
  return file
}

test.each([
  ['csv', 'text/csv'],
  ['json', 'application/json'],
])('shares a .%s file as %s', async (fileType, mimeType) => {
  const { file, shareOptions } = await shareText({ fileType, text: 'Café ¥500' })

  expect(file.name).toBe(`Sales.${fileType}`)
  expect(await file.text()).toBe('Café ¥500')
  expect(shareOptions.mimeType).toBe(mimeType)
})

test('a second export with the same name replaces the first', async () => {
  await shareText({ text: 'the first, longer text' })

  const { file } = await shareText({ text: 'second' })

  expect(await file.text()).toBe('second')
})

test('a name with path separators stays in the export directory', async () => {
  const { file } = await shareText({ fileName: '../a/b' })

  expect(file.parentDirectory.name).toBe('Exports')
})

test('deleteExportedFiles deletes exports and library output, and nothing else', async () => {
  const { file: exportedFile } = await shareText()
  const libraryFiles = ['Print', 'ImagePicker', 'ImageManipulator'].map(createCacheFile)
  const unrelatedFile = createCacheFile('Fonts')

  await fileExporter.deleteExportedFiles()

  expect([exportedFile, ...libraryFiles].filter((file) => file.exists)).toEqual([])
  expect(unrelatedFile.exists).toBe(true)
})

test('deleteExportedFiles succeeds when there is nothing to delete', async () => {
  await fileExporter.deleteExportedFiles()

  await expect(fileExporter.deleteExportedFiles()).resolves.toBeUndefined()
})
