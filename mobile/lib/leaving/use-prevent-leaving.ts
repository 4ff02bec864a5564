import { usePreventRemove } from 'expo-router/react-navigation'
import { useBrowserBack } from './use-browser-back'

/** While guarded, every way back calls `onLeave` and leaves the screen open. */
export const usePreventLeaving: typeof usePreventRemove = (isGuarded, onLeave) => {
  usePreventRemove(isGuarded, onLeave)
  useBrowserBack(isGuarded)
}
