import { STILL_QUALITY, type StillOf } from './types'

export const stillOf: StillOf = async (uri, seconds, maxWidth = Infinity) => {
  const video = document.createElement('video')
  Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri })
  try {
    await next(video, 'loadedmetadata')
    video.currentTime = seconds
    await next(video, 'seeked')
    return await frameOf(video, maxWidth)
  } finally {
    video.removeAttribute('src')
    video.load()
  }
}

async function frameOf(video: HTMLVideoElement, maxWidth: number) {
  const width = Math.min(video.videoWidth, maxWidth)
  const height = Math.round((video.videoHeight * width) / video.videoWidth)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('2d')!.drawImage(video, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: STILL_QUALITY })
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), width, height }
}

function next(video: HTMLVideoElement, event: keyof HTMLMediaElementEventMap) {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true })
    video.addEventListener('error', () => reject(new Error(video.error?.message)), { once: true })
  })
}
