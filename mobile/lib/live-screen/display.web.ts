import { lockAsync, OrientationLock } from 'expo-screen-orientation'
import type { Display } from './display-types'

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
}

async function fillDisplay(landscape: boolean) {
  await document.documentElement.requestFullscreen()
  if (landscape) await lockAsync(OrientationLock.LANDSCAPE)
}
