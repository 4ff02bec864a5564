import type { AccessibilityProps } from 'react-native'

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
