import type { Device } from '@homecam/protocol'
import { create } from 'zustand'
import { send } from '@/lib/base/api/client'
import { onAccountChange } from '@/lib/base/session'

/** Only `done` is the device's own word. `skipped` is a removal that another phone made first. */
export const ERASURE_STATES = ['done', 'ordered', 'skipped', 'unknown'] as const

export interface Erasure extends Pick<Device, 'id' | 'name'> {
  state: (typeof ERASURE_STATES)[number]
}

/** What became of the cards that this phone asked to have erased. */
export const useErasures = create<{ server?: string; items: Erasure[] }>(() => ({ items: [] }))

onAccountChange(forgetErasures)

export function hasCard({ cardState }: Device) {
  return cardState !== 'none'
}

export function followErasure(server: string, devices: Device[]) {
  const added = devices
    .filter(hasCard)
    .map(({ id, name }): Erasure => ({ id, name, state: 'unknown' }))
  useErasures.setState(({ items }) => ({ server, items: [...items, ...added] }))
}

export function isOpen({ state }: Erasure) {
  return state === 'ordered' || state === 'unknown'
}

export async function checkErasures() {
  const { server, items } = useErasures.getState()
  const deviceIds = items.filter(isOpen).map(({ id }) => id)
  if (!server || deviceIds.length === 0) return
  const reply = await send(server, 'erasureStatus', { body: { deviceIds } }).catch(() => undefined)
  if (!reply) return
  const stateOf = (id: string) =>
    (['done', 'ordered'] as const).find((state) => reply[state].includes(id)) ?? 'skipped'
  useErasures.setState(({ items }) => ({
    items: items.map((item) =>
      isOpen(item) && deviceIds.includes(item.id) ? { ...item, state: stateOf(item.id) } : item
    ),
  }))
}

export function forgetErasures() {
  useErasures.setState({ items: [] }, true)
}
