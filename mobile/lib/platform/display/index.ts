import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation'
import { AccessibilityInfo, BackHandler } from 'react-native'
import type { Display } from './types'

export const display: Display = {
  enterFullScreen({ landscape, onDismiss }) {
    if (landscape) void lockAsync(OrientationLock.LANDSCAPE)
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss()
      return true
    })
    return () => {
      back.remove()
      void unlockAsync()
    }
  },

  onActivity(listener) {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
    return () => subscription.remove()
  },

  needsControls: () => AccessibilityInfo.isScreenReaderEnabled(),

  // A phone always has a wake lock.
  playWakeVideo: () => () => {},
}
