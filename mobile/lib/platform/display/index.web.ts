import { lockAsync, OrientationLock } from 'expo-screen-orientation'
import type { Display } from './types'

export const display: Display = {
  enterFullScreen({ landscape, onDismiss }) {
    const listeners = new AbortController()
    document.addEventListener(
      'fullscreenchange',
      () => !document.fullscreenElement && onDismiss(),
      listeners
    )
    document.addEventListener('keydown', ({ key }) => key === 'Escape' && onDismiss(), listeners)
    // An iPhone has no full screen and a desktop cannot rotate. The picture still fills the window.
    fillDisplay(landscape).catch(() => {})
    return () => {
      listeners.abort()
      if (document.fullscreenElement) void document.exitFullscreen()
    }
  },

  onActivity(listener) {
    const listeners = new AbortController()
    const options = { signal: listeners.signal, capture: true }
    document.addEventListener('keydown', listener, options)
    document.addEventListener(
      'pointermove',
      ({ pointerType }) => pointerType === 'mouse' && listener(),
      options
    )
    return () => listeners.abort()
  },

  // A browser does not tell of a screen reader, so faded controls stay in its reach instead.
  needsControls: async () => document.querySelector('button:focus-visible') !== null,

  playWakeVideo,
}

async function fillDisplay(landscape: boolean) {
  await document.documentElement.requestFullscreen()
  if (landscape) await lockAsync(OrientationLock.LANDSCAPE)
}

/**
 * Chromium keeps the screen on for a playing stream of any size, if three quarters of it are in
 * view. The live picture is not enough, since it fails that while zoomed or frozen.
 */
function playWakeVideo() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2, height: 2 })
  const stream = canvas.captureStream()
  canvas.getContext('2d')!.fillRect(0, 0, 2, 2)

  const video = document.createElement('video')
  Object.assign(video, { muted: true, autoplay: true, playsInline: true, srcObject: stream })
  video.style.cssText = 'position:fixed;top:0;left:0;width:1px;height:1px;opacity:0.01'
  // The shadow keeps it from whatever looks for the page's picture.
  const host = document.createElement('div')
  host.inert = true
  host.attachShadow({ mode: 'closed' }).append(video)
  document.body.append(host)

  return () => {
    for (const track of stream.getTracks()) track.stop()
    video.srcObject = null
    host.remove()
  }
}
