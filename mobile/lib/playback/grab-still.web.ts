import { STILL_QUALITY, type GrabStill } from './still'

export const grabStill: GrabStill = async ({ view }, maxWidth = Infinity) => {
  const video: HTMLVideoElement = view.nativeRef.current
  if (video.seeking) await settled(video)
  const width = Math.min(video.videoWidth, maxWidth)
  const height = Math.round((video.videoHeight * width) / video.videoWidth)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')!.drawImage(video, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: STILL_QUALITY })
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height }
}

function settled(video: HTMLVideoElement) {
  return new Promise((resolve, reject) => {
    video.addEventListener('seeked', resolve, { once: true })
    video.addEventListener('error', reject, { once: true })
    video.addEventListener('emptied', reject, { once: true })
  })
}
