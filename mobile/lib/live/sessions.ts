import type { Device } from '@homecam/protocol'
import { LiveSession } from './live-session'

/** A tap whose screen never opens must not leave a stream running. */
const UNCLAIMED_MS = 5000

interface Entry {
  session: LiveSession
  screens: number
  unclaimed?: ReturnType<typeof setTimeout>
}

const sessions = new Map<string, Entry>()

export function sessionFor(deviceId: string) {
  return entryFor(deviceId).session
}

/** Asks for the picture at the tap, so that it travels while the screen renders. */
export function startWatching({ id }: Device) {
  const entry = entryFor(id)
  entry.session.start()
  clearTimeout(entry.unclaimed)
  if (entry.screens === 0) entry.unclaimed = setTimeout(() => entry.session.stop(), UNCLAIMED_MS)
}

/** Watches until the returned function is called. */
export function watch(deviceId: string) {
  const entry = entryFor(deviceId)
  entry.screens++
  clearTimeout(entry.unclaimed)
  entry.session.start()
  return () => {
    if (--entry.screens === 0) entry.session.stop()
  }
}

/** Stops the streams of the screens underneath, until the returned function is called. */
export function suspendWatching() {
  const watched = [...sessions.values()].filter(({ screens }) => screens > 0)
  const resumptions = watched.map((entry) => {
    const { channel } = entry.session.store.getState()
    entry.session.stop()
    return () => {
      if (entry.screens === 0) return
      entry.session.store.setState({ channel })
      entry.session.start()
    }
  })
  return () => resumptions.forEach((resume) => resume())
}

function entryFor(deviceId: string) {
  const entry = sessions.get(deviceId) ?? { session: new LiveSession(deviceId), screens: 0 }
  sessions.set(deviceId, entry)
  return entry
}
