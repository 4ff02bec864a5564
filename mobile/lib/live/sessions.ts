import type { Device } from '@homecam/protocol'
import { LiveSession } from './live-session'

/** A tap whose screen never opens must not leave a stream running. */
const UNCLAIMED_MS = 5000

interface Entry {
  session: LiveSession
  /** How many screens exist for this device, and how many of them are in front. */
  screens: number
  watchers: number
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
  entry.unclaimed = setTimeout(() => restIfUnwatched(entry), UNCLAIMED_MS)
}

/** Watches until the returned function is called. */
export function watch(deviceId: string) {
  const entry = entryFor(deviceId)
  clearTimeout(entry.unclaimed)
  entry.session.start()
  return count(entry, 'watchers')
}

/** Until the returned function is called, the end of watching is only a pause. */
export function keepReady(deviceId: string) {
  return count(entryFor(deviceId), 'screens')
}

function count(entry: Entry, kind: 'screens' | 'watchers') {
  entry[kind]++
  return () => {
    entry[kind]--
    restIfUnwatched(entry)
  }
}

function restIfUnwatched({ session, screens, watchers }: Entry) {
  if (watchers > 0) return
  if (screens > 0) session.pause()
  else session.stop()
}

function entryFor(deviceId: string) {
  const entry = sessions.get(deviceId) ?? {
    session: new LiveSession(deviceId),
    screens: 0,
    watchers: 0,
  }
  sessions.set(deviceId, entry)
  return entry
}
