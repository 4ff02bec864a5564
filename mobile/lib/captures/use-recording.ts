import { useShallow } from 'zustand/react/shallow'
import { useCaptures } from './instance'

/** Undefined while the device is not being recorded. */
export function useRecording(deviceId: string) {
  return useCaptures(useShallow((state) => state.recordings[deviceId]))
}
