import { useShallow } from 'zustand/react/shallow'
import { useCaptures } from './instance'

/** Undefined when no more of the item will come. */
export function useTransfer(mediaId: string) {
  return useCaptures(useShallow((state) => state.transfers[mediaId]))
}
