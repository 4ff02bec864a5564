/** A phone's own ways back all pass through the router. */
export function useBrowserBack(_onBack: (() => void) | undefined) {}
