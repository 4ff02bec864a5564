import { useRef, useState } from 'react'

/** Runs one task at a time, so that a double tap does a thing once. */
export function useTask() {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)

  async function run(task: () => Promise<unknown>) {
    if (running.current) return
    running.current = true
    setBusy(true)
    await task().finally(() => {
      running.current = false
      setBusy(false)
    })
  }

  return { busy, run }
}
