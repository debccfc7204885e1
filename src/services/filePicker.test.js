import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { filePicker } from './filePicker'

afterEach(() => jest.restoreAllMocks())

function mockPickedFile() {
  const file = new File(Paths.cache, 'stock.csv')
  file.write(new Uint8Array([0xff, 0xfe, 0x41]))
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file })
  return file
}

test('returns the name, size and bytes of the picked file', async () => {
  mockPickedFile()

  const pickedFile = await filePicker.pickFile()

  expect(pickedFile).toMatchObject({ name: 'stock.csv', size: 3 })
  expect([...(await pickedFile.readBytes())]).toEqual([0xff, 0xfe, 0x41])
})

test("reading deletes iOS's copy and keeps Android's original", async () => {
  const file = mockPickedFile()
  const pickedFile = await filePicker.pickFile()

  await pickedFile.readBytes()

  expect(file.exists).toBe(Platform.OS === 'android')
})

test('returns null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null })

  expect(await filePicker.pickFile()).toBeNull()
})
