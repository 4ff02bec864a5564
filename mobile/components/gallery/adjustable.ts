import type { AccessibilityProps } from 'react-native'

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
}

/** Lets a screen reader step an element up and down. */
export function adjustable(onStep: (by: number) => void): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}

/** Lets the arrow keys of a browser do the same. */
export function steppedByKeys(onStep: (by: number) => void) {
  return {
    onKeyDown(event: KeyboardEvent) {
      const by = KEY_STEPS[event.key]
      if (!by) return
      event.preventDefault()
      onStep(by)
    },
  }
}
