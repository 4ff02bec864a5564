import { useEffect, useState } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'

/** Farther than any screen is wide. The platforms have no value for "no limit". */
const ANYWHERE = 10_000
/** A finger that has moved farther was swiping. */
const TAP_DISTANCE = 24
/** A click this soon after a key's release is that key's own. */
const OWN_CLICK_MS = 250

type Place = { absoluteX: number; absoluteY: number }

interface Handlers {
  onDown(): void
  /** `isTap`: the finger lifted where it came down. Not so if the system took the touch. */
  onUp(isTap: boolean): void
  /** From a screen reader, which cannot hold. */
  onClick(): void
}

/**
 * A control that is held until the finger lifts or the system cancels the touch, however far the
 * finger drifts. The gesture takes the touch at once, so a scroll view around it cannot. On the
 * web, Space and Enter hold it too. Give `gesture` to a `GestureDetector`, the rest to its button.
 */
export function useHeldControl(handlers: Handlers, disabled = false) {
  const [isDown, setDown] = useState(false)
  const [finger] = useState(() => new Finger(handlers, setDown))
  useEffect(() => finger.follow(handlers, disabled))
  useEffect(() => finger.cancel, [finger])
  return { gesture: finger.gesture, isDown, onPress: finger.click, onBlur: finger.cancel }
}

class Finger {
  readonly gesture
  private downAt?: Place
  private upAt = -Infinity
  private disabled = false

  constructor(
    private handlers: Handlers,
    private show: (isDown: boolean) => void
  ) {
    this.gesture = Gesture.LongPress()
      .minDuration(0)
      .maxDistance(ANYWHERE)
      .shouldCancelWhenOutside(false)
      .runOnJS(true)
      .onBegin(this.down)
      .onFinalize(this.end)
  }

  follow(handlers: Handlers, disabled: boolean) {
    this.handlers = handlers
    this.disabled = disabled
  }

  cancel = () => this.up(false)

  /** A browser follows a touch with a click, whose `detail` counts the presses. */
  click = (event?: GestureResponderEvent) => {
    const isPointers = Boolean((event?.nativeEvent as Partial<UIEvent> | undefined)?.detail)
    if (isPointers || this.downAt || performance.now() - this.upAt < OWN_CLICK_MS) return
    this.handlers.onClick()
  }

  private down = (place: Place) => {
    if (this.disabled || this.downAt) return
    this.downAt = place
    this.show(true)
    this.handlers.onDown()
  }

  private end = (place: Place, lifted: boolean) => {
    const from = this.downAt ?? place
    const distance = Math.hypot(place.absoluteX - from.absoluteX, place.absoluteY - from.absoluteY)
    this.up(lifted && distance <= TAP_DISTANCE)
  }

  private up(isTap: boolean) {
    if (!this.downAt) return
    this.downAt = undefined
    this.upAt = performance.now()
    this.show(false)
    this.handlers.onUp(isTap)
  }
}
