import type { Device, EndpointInput } from '@homecam/protocol'
import { request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { unlessGone } from '@/lib/base/api/request-error'
import { useSession } from '@/lib/base/session'
import { storeDevice } from './device-list'
import { followErasure } from './erasures'

export async function editDevice(id: string, body: EndpointInput<'editDevice'>['body']) {
  async function find() {
    const device = await readDevice(id)
    const { name, room, timeZone, orientation = {} } = body
    return ifHolds(device.orientation, orientation) && ifHolds(device, { name, room, timeZone })
  }
  storeDevice(await confirmed(() => request('editDevice', { id, body }), find))
}

export async function removeDevice(device: Device, erase: boolean) {
  const query = { erase: erase || undefined }
  const { server } = useSession.getState()
  await confirmed(
    () => unlessGone(request('removeDevice', { id: device.id, query })),
    async () => ((await unlessGone(readDevice(device.id))) ? false : undefined)
  )
  if (erase && server) followErasure(server, [device])
  storeDevice({ ...device, status: 'removed' })
}

/** The list follows what is read. */
export async function readDevice(id: string) {
  const device = await request('getDevice', { id })
  if (device.status !== 'pairing') storeDevice(device)
  return device
}
