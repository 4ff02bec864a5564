/** Reports each gallery key that another browser tab changes, or null when all were cleared. */
export type WatchOtherTabs = (listener: (key: string | null) => void) => void

export const watchOtherTabs: WatchOtherTabs = () => {}
