import {
  MutationObserver,
  useMutationState,
  type MutationKey,
  type MutationOptions,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { queryClient } from './query-client'

export type Edit<State> = (state: State) => State

/**
 * The saved state, with every edit that is still being saved laid over it. The cache holds only
 * what the server has confirmed, so an edit that fails has nothing to undo.
 */
export function useOptimistic<State>(mutationKey: MutationKey, saved: State) {
  const edits = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Edit<State>,
  })
  return useMemo(() => edits.reduce((state, edit) => edit(state), saved), [edits, saved])
}

/** Shows `edit` until `save` has ended, which by then has put the confirmed state in the cache. */
export function saveOptimistically<State>({
  edit,
  save,
  ...options
}: {
  mutationKey: MutationKey
  scope?: MutationOptions['scope']
  edit: Edit<State>
  save(): Promise<unknown>
}) {
  const observer = new MutationObserver<unknown, Error, Edit<State>>(queryClient, {
    ...options,
    mutationFn: save,
    gcTime: 0,
  })
  return observer.mutate(edit).finally(observer.reset)
}
