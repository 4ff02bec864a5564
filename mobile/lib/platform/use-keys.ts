/** Runs an action for each press of its key, named as in `KeyboardEvent.key`. Phones have none. */
export type UseKeys = (actions: Record<string, (() => void) | undefined>) => void

export const useKeys: UseKeys = () => {}
