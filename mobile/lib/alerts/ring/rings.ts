import type { Push, Ring, Unsubscribe } from '@homecam/protocol'
import { create } from 'zustand'
import { pushService } from '@/lib/alerts/push/service'
import { request } from '@/lib/base/api/client'
import { repeated } from '@/lib/base/api/confirmed'
import { RequestError } from '@/lib/base/api/request-error'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { onAccountChange } from '@/lib/base/session'
import { showToast } from '@/lib/base/toast'
import { openLiveView } from '@/lib/live/open-live-view'
import { setTimer } from '@/lib/platform/background-timer'
import { notifier } from '@/lib/platform/notifications'
import { startRinger } from '@/lib/platform/ringer'
import { cache } from '@/lib/platform/storage'
import { announcePress, CALL_SETUP_MS, followCall, holdCall, isInCall } from './call'

type Outcome = 'won' | 'answeredElsewhere' | 'over'

const REFUSALS: Record<string, Outcome> = {
  ring_answered: 'answeredElsewhere',
  ring_over: 'over',
  not_found: 'over',
}

/** The oldest first. The call shows one at a time. */
export const useRings = create<{ rings: Ring[] }>(() => ({ rings: [] }))

const deadlines = new Map<string, { at: number; cancel: Unsubscribe }>()
/** An answer on its way may win although its ring runs out meanwhile. */
const answering = new Map<string, Ring>()
let stopRinger: Unsubscribe | undefined
let phoneId: string | undefined

export function followRings() {
  const endAll = () => {
    answering.clear()
    useRings.getState().rings.forEach(({ id }) => end(id))
  }
  const stops = [pushService.onReceive(receive), onAccountChange(endAll), endAll, followCall()]
  return () => stops.forEach((stop) => stop())
}

export function findRing(id: string) {
  return useRings.getState().rings.find((ring) => ring.id === id)
}

/** Whether a call covers the screen. */
export function isRinging({ rings } = useRings.getState()) {
  return rings.length > 0
}

/** Rejects if the server does not say who has the call, which then rings on. */
export async function answer(ring: Ring) {
  answering.set(ring.id, ring)
  try {
    // The server takes the winner's answer any number of times.
    settle(ring.id, await repeated(() => claim(ring)))
  } finally {
    answering.delete(ring.id)
  }
}

/** The server is not told, so the other phones ring on. */
export function decline(ring: Ring) {
  answering.delete(ring.id)
  end(ring.id)
  try {
    cache.set(declinedKey(ring), ring.pressedAt)
  } catch (error) {
    // With a full store, the ring may come back at a reconnection.
    console.warn(error)
  }
}

async function claim({ id, deviceId }: Ring): Promise<Outcome> {
  phoneId ??= newId()
  const body = { ringId: id, phoneId }
  try {
    await request('answerRing', { id: deviceId, body })
    return 'won'
  } catch (error) {
    const outcome = error instanceof RequestError && REFUSALS[error.code]
    if (!outcome) throw error
    return outcome
  }
}

function receive(push: Push) {
  if (push.type === 'ring') return startOrUpdate(push.ring)
  if (push.type !== 'ring_ended') return
  if (push.answeredBy === null) return end(push.ringId)
  settle(push.ringId, push.answeredBy === phoneId ? 'won' : 'answeredElsewhere')
}

function startOrUpdate(ring: Ring) {
  if (isInCall(ring.deviceId)) return takeIntoCall(ring)
  if (cache.getString(declinedKey(ring)) === ring.pressedAt) return end(ring.id)
  const { rings } = useRings.getState()
  const known = findRing(ring.id)
  const updated = known ? rings.map((each) => (each === known ? ring : each)) : [...rings, ring]
  if (known?.pressedAt === ring.pressedAt) return useRings.setState({ rings: updated })
  deadlines.get(ring.id)?.cancel()
  const cancel = setTimer(() => end(ring.id), ring.remainingMs)
  deadlines.set(ring.id, { at: performance.now() + ring.remainingMs, cancel })
  show(updated)
}

/** The server did not hear in time that this phone is in a call. An answer stops the others. */
function takeIntoCall(ring: Ring) {
  announcePress()
  claim(ring).catch(console.warn)
}

/** The reply and the push both tell the outcome, and the first to arrive acts. */
function settle(id: string, outcome: Outcome) {
  const ring = findRing(id) ?? answering.get(id)
  answering.delete(id)
  end(id)
  if (!ring) return
  if (outcome !== 'won') return showToast(i18n.t(`ring.${outcome}`))
  holdCall(ring.deviceId, CALL_SETUP_MS)
  openLiveView(ring.deviceId, { talk: '1' })
}

function end(id: string) {
  notifier.dismiss(id).catch(console.warn)
  deadlines.get(id)?.cancel()
  if (deadlines.delete(id)) show(useRings.getState().rings.filter((ring) => ring.id !== id))
}

/** Live sound follows the store, and a phone cannot route it while the ringer has the audio. */
function show(rings: Ring[]) {
  stopRinger?.()
  stopRinger = undefined
  useRings.setState({ rings })
  if (rings.length === 0) return
  const lastAt = Math.max(...[...deadlines.values()].map(({ at }) => at))
  stopRinger = startRinger(Math.max(0, lastAt - performance.now()))
}

function declinedKey({ deviceId }: Ring) {
  return `declined.${deviceId}`
}
