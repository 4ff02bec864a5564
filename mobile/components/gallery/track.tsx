import { createContext, use, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { cn } from '@/lib/base/theme/cn'
import { clockLabel } from '@/lib/gallery/describe'
import type { Gap } from '@/lib/gallery/media'
import { adjustable, steppedByKeys } from './adjustable'
import { PagerSwipes } from './pager'

/** Room at each end for a handle to be grabbed. */
const INSET = 12

const Duration = createContext(0)

interface TrackProps {
  duration: number
  /** Called where the finger lands, before the first `onDrag`. */
  onGrab?(seconds: number): void
  onDrag(seconds: number): void
  children: ReactNode
}

/** A clip's length as a line that follows a finger. All times are in seconds. */
export function Track({ duration, onGrab, onDrag, children }: TrackProps) {
  const [width, setWidth] = useState(0)
  const timeAt = (x: number) => duration * clampShare((x - INSET) / (width - 2 * INSET))
  const drag = Gesture.Pan()
    .withTestId('track-drag')
    .runOnJS(true)
    .minDistance(0)
    .blocksExternalGesture(...use(PagerSwipes))
    .onBegin(({ x }) => {
      onGrab?.(timeAt(x))
      onDrag(timeAt(x))
    })
    .onUpdate(({ x }) => onDrag(timeAt(x)))

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        className="h-11 flex-1 web:cursor-pointer"
        style={{ paddingHorizontal: INSET }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View className="flex-1 justify-center">
          <Duration value={duration}>{children}</Duration>
        </View>
      </View>
    </GestureDetector>
  )
}

interface SpanProps {
  from: number
  to: number
  className: string
  testID?: string
}

export function TrackSpan({ from, to, className, testID }: SpanProps) {
  const duration = use(Duration)
  const style = { left: percent(from, duration), width: percent(to - from, duration) }
  return <View testID={testID} className={cn('absolute', className)} style={style} />
}

/** Marks where the picture was lost. */
export function TrackGaps({ gaps = [] }: { gaps?: Gap[] }) {
  return gaps.map(({ atSec, durationSec }) => (
    <TrackSpan
      key={atSec}
      testID="track-gap"
      className="h-2.5 min-w-1 rounded-sm bg-video-warn"
      from={atSec}
      to={atSec + durationSec}
    />
  ))
}

interface HandleProps {
  label: string
  at: number
  /** From the keyboard or a screen reader. */
  onStep(by: number): void
  className: string
}

export function TrackHandle({ label, at, onStep, className }: HandleProps) {
  const duration = use(Duration)
  return (
    <View
      {...adjustable(onStep)}
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(duration)}
      aria-valuenow={Math.round(at)}
      aria-valuetext={clockLabel(at)}
      className="absolute -ml-[22px] h-11 w-11 items-center justify-center"
      style={{ left: percent(at, duration) }}
      {...steppedByKeys(onStep)}>
      <View className={className} />
    </View>
  )
}

function percent(seconds: number, duration: number) {
  return `${100 * clampShare(seconds / duration)}%` as const
}

function clampShare(share: number) {
  return Math.min(Math.max(share || 0, 0), 1)
}
