import type { Device } from '@homecam/protocol'
import { newId } from '@/lib/base/new-id'
import { fileLine } from '@/lib/live'
import { RemoteCard } from './remote-card'

export function cardFootage(device: Device) {
  return new RemoteCard(device, fileLine(device.id), newId)
}
