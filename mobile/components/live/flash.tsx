import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useColors } from '@/lib/base/theme/use-colors'
import { touches } from './touches'

const BRIGHTEST = 0.7
const FADE_MS = 250

/** Lights the picture up each time `shots` grows. */
export function Flash({ shots }: { shots: number }) {
  return shots > 0 && <FadingLight key={shots} />
}

function FadingLight() {
  const backgroundColor = useColors()['on-video']
  const opacity = useSharedValue(BRIGHTEST)
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => opacity.set(withTiming(0, { duration: FADE_MS })), [opacity])
  return (
    <Animated.View
      testID="live-flash"
      style={[StyleSheet.absoluteFill, touches.ignore, { backgroundColor }, fading]}
    />
  )
}
