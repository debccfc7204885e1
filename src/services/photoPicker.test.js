import { File, Paths } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { photoPicker } from './photoPicker'

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

function mockPickedPhoto({ width = 4000, height = 3000, directory = Paths.cache } = {}) {
  const pickedFile = new File(directory, 'picked.jpg')
  const thumbnailFile = new File(Paths.cache, 'thumbnail.jpg')
  pickedFile.write('picked')
  const saveAsync = async () => {
    thumbnailFile.write('thumbnail')
    return { uri: thumbnailFile.uri, base64: 'dGh1bWJuYWls' }
  }
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  }
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri }] })
  ImageManipulator.manipulate.mockReturnValue(context)
  return { context, pickedFile, thumbnailFile }
}

test('returns the thumbnail as base64 and leaves no file in the cache', async () => {
  const { pickedFile, thumbnailFile } = mockPickedPhoto()

  expect(await photoPicker.pickPhoto()).toBe('dGh1bWJuYWls')
  expect([pickedFile.exists, thumbnailFile.exists]).toEqual([false, false])
})

test.each([
  [4000, 3000, { originX: 500, originY: 0, width: 3000, height: 3000 }],
  [600, 1001, { originX: 0, originY: 200, width: 600, height: 600 }],
])('crops a %i by %i photo to its centre square', async (width, height, expected) => {
  const { context } = mockPickedPhoto({ width, height })

  await photoPicker.pickPhoto()

  expect(context.crop).toHaveBeenCalledWith(expected)
  expect(context.resize).toHaveBeenCalledWith({ width: 320, height: 320 })
})

test('never deletes a picked file outside the cache', async () => {
  const { pickedFile } = mockPickedPhoto({ directory: Paths.document })

  await photoPicker.pickPhoto()

  expect(pickedFile.exists).toBe(true)
})

test('rejects and cleans up when the photo cannot be decoded', async () => {
  const { context, pickedFile } = mockPickedPhoto()
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'))

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Decoding failed')
  expect(context.release).toHaveBeenCalled()
  expect(pickedFile.exists).toBe(false)
})

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhoto()).toBeNull()
})
