import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { createVideoPlayer, type VideoPlayer } from 'expo-video'
import { Platform } from 'react-native'
import { STILL_QUALITY, type StillOf } from './types'

export const stillOf: StillOf = async (uri, seconds, maxWidth = Infinity) => {
  // Android reads the address as a path, and does not undo its escapes.
  const player = createVideoPlayer(Platform.OS === 'android' ? decodeURIComponent(uri) : uri)
  try {
    await loaded(player)
    return await frameOf(player, seconds, maxWidth)
  } finally {
    player.release()
  }
}

/** iOS gives no frames until then. */
function loaded(player: VideoPlayer) {
  return new Promise<void>((resolve, reject) => {
    const check = ({ status }: Pick<VideoPlayer, 'status'>) => {
      if (status === 'readyToPlay') resolve()
      if (status === 'error') reject(new Error('The video cannot be opened'))
    }
    player.addListener('statusChange', check)
    check(player)
  })
}

async function frameOf(player: VideoPlayer, seconds: number, maxWidth: number) {
  const [frame] = await player.generateThumbnailsAsync([seconds])
  const context = ImageManipulator.manipulate(frame!)
  if (frame!.width > maxWidth) context.resize({ width: maxWidth })
  const image = await context.renderAsync()
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: STILL_QUALITY })
  const file = new File(saved.uri)
  try {
    return { jpeg: await file.bytes(), width: saved.width, height: saved.height }
  } finally {
    file.delete()
  }
}
