import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import type { FadingControls } from '@/lib/live/screen/immersive'

const FADE_MS = 200

interface Props {
  controls: FadingControls
  /** Gives up height when there is too little. Only what scrolls may. */
  shrinks?: boolean
  className?: string
  children: ReactNode
}

/** Faded controls take no touches, but a keyboard or a screen reader still finds them. */
export function Fading({ controls: { visible, wake }, shrinks, className, children }: Props) {
  return (
    <Animated.View
      testID="live-fading"
      style={{
        flexShrink: shrinks ? 1 : 0,
        maxWidth: '100%',
        opacity: visible ? 1 : 0,
        pointerEvents: visible ? 'auto' : 'none',
        transitionProperty: 'opacity',
        transitionDuration: FADE_MS,
      }}>
      <View className={className} onTouchStart={wake} onFocus={wake}>
        {children}
      </View>
    </Animated.View>
  )
}
