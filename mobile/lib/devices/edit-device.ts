import { deviceSchema, type Device, type deviceEditSchema } from '@homecam/protocol'
import type { z } from 'zod'
import { unlessGone } from '@/lib/base/api/changes'
import { ignoreReply, json, request } from '@/lib/base/api/client'
import { confirmed, ifHolds } from '@/lib/base/api/confirmed'
import { useSession } from '@/lib/base/session'
import { storeDevice } from './device-list'
import { followErasure } from './erasures'

export async function editDevice(id: string, body: z.infer<typeof deviceEditSchema>) {
  async function find() {
    const device = await readDevice(id)
    const { name, room, timeZone, orientation = {} } = body
    return ifHolds(device.orientation, orientation) && ifHolds(device, { name, room, timeZone })
  }
  storeDevice(await confirmed(() => request({ ...call(id), method: 'PATCH', body }), find))
}

export async function removeDevice(device: Device, erase: boolean) {
  const path = `/devices/${device.id}${erase ? '?erase=true' : ''}`
  const { server } = useSession.getState()
  await confirmed(
    () => unlessGone(request({ path, method: 'DELETE', read: ignoreReply })),
    async () => ((await unlessGone(readDevice(device.id))) ? false : undefined)
  )
  if (erase && server) followErasure(server, [device])
  storeDevice({ ...device, status: 'removed' })
}

/** The list follows what is read. */
export async function readDevice(id: string) {
  const device = await request(call(id))
  if (device.status !== 'pairing') storeDevice(device)
  return device
}

function call(id: string) {
  return { path: `/devices/${id}`, read: json(deviceSchema) }
}
