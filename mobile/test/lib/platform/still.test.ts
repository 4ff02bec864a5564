import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { stillOf } from '@/lib/platform/still'
import { livePlayers } from '@/test/mocks/expo-video'

const mockSaved = new File(Paths.cache, 'still.jpg')
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate({ requestedTime, width }) {
      async function saveAsync() {
        mockSaved.write(Uint8Array.of(requestedTime))
        return { uri: mockSaved.uri, width }
      }
      return { resize: (size) => (width = size.width), renderAsync: async () => ({ saveAsync }) }
    },
  },
}))

test('a frame is read from a file with spaces in its name, and nothing is left', async () => {
  const uri = 'file:///captures/1/Front%20door%202027-01-06%2014.03.22.mp4'
  const reading = stillOf(uri, 7, 320)
  const [{ source }] = livePlayers
  expect(source).toBe(Platform.OS === 'ios' ? uri : decodeURI(uri))
  const { jpeg, width } = await reading
  expect({ jpeg: [...jpeg], width }).toEqual({ jpeg: [7], width: 320 })
  expect(livePlayers.size).toBe(0)
  expect(mockSaved.exists).toBe(false)
})
