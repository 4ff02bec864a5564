import { STILL_QUALITY, type GrabStill } from './still'

export const grabStill: GrabStill = async ({ view }, maxWidth = Infinity) => {
  const video: HTMLVideoElement = view.nativeRef.current
  const width = Math.min(video.videoWidth, maxWidth)
  const height = Math.round((video.videoHeight * width) / video.videoWidth)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')!.drawImage(video, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: STILL_QUALITY })
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height }
}
