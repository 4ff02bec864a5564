const FORCE_EXIT_AFTER_MS = 10_000

/**
 * Aborts at Ctrl-C, or when a service manager or a closed terminal asks. One Ctrl-C can arrive
 * several times, through npm, so only the passing of time forces the exit.
 */
export function watchInterruption() {
  const interruption = new AbortController()
  const interrupted = new Promise<void>((resolve) => {
    for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(name, () => {
        interruption.abort()
        resolve()
        setTimeout(() => process.exit(1), FORCE_EXIT_AFTER_MS).unref()
      })
    }
  })
  return { signal: interruption.signal, interrupted }
}
