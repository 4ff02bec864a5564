import { createContext, useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const GAP = 16
const SWIPE_SLOP = 12
/** A swipe turns the page if, carried on for this long, it would cover this share of the width. */
const [THROW_SEC, TURN_SHARE] = [0.2, 0.35]
const RESISTANCE_AT_END = 0.25
const SLIDE = { duration: 220 }

/** A drag inside a page has to block this, or a quick one would turn the page as well. */
export const PagerSwipes = createContext<GestureType[]>([])

interface Props<Item> {
  /** The previous, the current and the next item. No others are mounted. */
  pages: [Item | undefined, Item, Item | undefined]
  slot: number
  enabled: boolean
  onStep(by: number): void
  renderPage(item: Item, isCurrent: boolean): ReactNode
}

export function Pager<Item extends { id: string }>(props: Props<Item>) {
  const { pages, slot, enabled, onStep, renderPage } = props
  const [width, setWidth] = useState(0)
  const stride = width + GAP
  const position = useSharedValue(slot)
  const [hasPrevious, hasNext] = [pages[0] !== undefined, pages[2] !== undefined]

  useEffect(() => position.set(withTiming(slot, SLIDE)), [position, slot])

  const swipe = Gesture.Pan()
    .withTestId('pager-swipe')
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .onUpdate(({ translationX }) => {
      const free = translationX > 0 ? hasPrevious : hasNext
      position.set(slot - (translationX / stride) * (free ? 1 : RESISTANCE_AT_END))
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const thrown = completed ? (translationX + velocityX * THROW_SEC) / stride : 0
      if (thrown > TURN_SHARE && hasPrevious) scheduleOnRN(onStep, -1)
      else if (thrown < -TURN_SHARE && hasNext) scheduleOnRN(onStep, 1)
      else position.set(withTiming(slot, SLIDE))
    })

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {pages.map(
          (item, place) =>
            item && (
              <Page
                key={item.id}
                {...{ position, stride }}
                slot={slot + place - 1}
                hidden={place !== 1}>
                <PagerSwipes value={[swipe]}>{renderPage(item, place === 1)}</PagerSwipes>
              </Page>
            )
        )}
      </View>
    </GestureDetector>
  )
}

interface PageProps {
  slot: number
  position: SharedValue<number>
  stride: number
  hidden: boolean
  children: ReactNode
}

function Page({ slot, position, stride, hidden, children }: PageProps) {
  const slide = useAnimatedStyle(() => ({
    // Before the width is known, a neighbour would lie over the current page.
    opacity: hidden && stride === GAP ? 0 : 1,
    transform: [{ translateX: (slot - position.get()) * stride }],
  }))
  return (
    <Animated.View aria-hidden={hidden} style={[StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  )
}
