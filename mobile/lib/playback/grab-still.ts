import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { STILL_QUALITY, type GrabStill } from './still'

export const grabStill: GrabStill = async ({ player }, maxWidth = Infinity) => {
  const [frame] = await player.generateThumbnailsAsync([player.currentTime])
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
