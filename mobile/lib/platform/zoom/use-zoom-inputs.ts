import { stepZoom, type UseZoomInputs } from './zoom'

export const useZoomInputs: UseZoomInputs = (_surface, { zoom }) => ({
  props: {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      zoom.set(stepZoom(zoom.get(), nativeEvent.actionName === 'increment' ? 'in' : 'out')),
  },
  pinchOrigin: () => {
    'worklet'
    return { left: 0, top: 0 }
  },
})
