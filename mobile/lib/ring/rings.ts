import type { Push, Ring } from '@homecam/protocol'
import { create } from 'zustand'
import { request } from '@/lib/api/client'
import { ignoreReply } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { onAccountChange } from '@/lib/auth/session'
import { findDevice } from '@/lib/devices'
import { newId } from '@/lib/gallery/new-id'
import { i18n } from '@/lib/i18n'
import { startWatching } from '@/lib/live'
import { notifier } from '@/lib/notifications/notifier'
import { openLiveView } from '@/lib/push/open-live-view'
import { pushService } from '@/lib/push/service'
import { cache } from '@/lib/storage'
import { showToast } from '@/lib/toast'

/** The oldest first. The call shows one at a time. */
export const useRings = create<{ rings: Ring[] }>(() => ({ rings: [] }))

const deadlines = new Map<string, ReturnType<typeof setTimeout>>()
let phoneId: string | undefined

export function followRings() {
  const endAll = () => useRings.getState().rings.forEach(({ id }) => end(id))
  const stops = [pushService.onReceive(receive), onAccountChange(endAll), endAll]
  return () => stops.forEach((stop) => stop())
}

export function findRing(id: string) {
  return useRings.getState().rings.find((ring) => ring.id === id)
}

/** Rejects if the server cannot be reached, and the call then rings on. */
export async function answer({ id, deviceId }: Ring) {
  phoneId ??= newId()
  const body = { ringId: id, phoneId }
  try {
    await request({ method: 'POST', path: `/devices/${deviceId}/answer`, body, read: ignoreReply })
    settle(id, 'won')
  } catch (error) {
    if (!(error instanceof RequestError) || error.transient) throw error
    settle(id, error.code === 'ring_answered' ? 'answeredElsewhere' : 'over')
  }
}

/** The server is not told, so the other phones ring on. */
export function decline(ring: Ring) {
  cache.set(declinedKey(ring), ring.id)
  end(ring.id)
}

function receive(push: Push) {
  if (push.type === 'ring') return startOrUpdate(push.ring)
  if (push.type !== 'ring_ended') return
  if (push.answeredBy === null) return end(push.ringId)
  settle(push.ringId, push.answeredBy === phoneId ? 'won' : 'answeredElsewhere')
}

function startOrUpdate(ring: Ring) {
  if (cache.getString(declinedKey(ring)) === ring.id) return end(ring.id)
  clearTimeout(deadlines.get(ring.id))
  const deadline = setTimeout(() => end(ring.id), ring.remainingMs)
  deadlines.set(ring.id, deadline)
  useRings.setState(({ rings }) => ({
    rings: findRing(ring.id)
      ? rings.map((each) => (each.id === ring.id ? ring : each))
      : [...rings, ring],
  }))
}

/** The reply and the push both tell the outcome, and the first to arrive acts. */
function settle(id: string, outcome: 'won' | 'answeredElsewhere' | 'over') {
  const ring = findRing(id)
  if (!ring) return
  end(id)
  if (outcome !== 'won') return showToast(i18n.t(`ring.${outcome}`))
  const device = findDevice(ring.deviceId)
  if (device) startWatching(device)
  openLiveView(ring.deviceId, { talk: '1' })
}

function end(id: string) {
  clearTimeout(deadlines.get(id))
  deadlines.delete(id)
  useRings.setState(({ rings }) => ({ rings: rings.filter((ring) => ring.id !== id) }))
  notifier.dismiss(id).catch(console.warn)
}

function declinedKey({ deviceId }: Ring) {
  return `declined.${deviceId}`
}
