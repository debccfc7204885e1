import { File, Paths } from 'expo-file-system'
import { filePicker } from './filePicker'

afterEach(() => jest.restoreAllMocks())

test('returns the name, size and bytes of the picked file', async () => {
  const file = new File(Paths.cache, 'stock.csv')
  file.write(new Uint8Array([0xff, 0xfe, 0x41]))
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file })

  const pickedFile = await filePicker.pickFile()

  expect(pickedFile).toMatchObject({ name: 'stock.csv', size: 3 })
  expect([...(await pickedFile.readBytes())]).toEqual([0xff, 0xfe, 0x41])
})

test('returns null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null })

  expect(await filePicker.pickFile()).toBeNull()
})
