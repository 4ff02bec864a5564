import type { Device } from '@homecam/protocol'
import { request } from '@/lib/api/client'
import { ignoreReply } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { storeDevice } from './device-list'

export async function removeDevice(device: Device) {
  try {
    await request({ method: 'DELETE', path: `/devices/${device.id}`, read: ignoreReply })
  } catch (error) {
    const alreadyGone = error instanceof RequestError && error.status === 404
    if (!alreadyGone) throw error
  }
  storeDevice({ ...device, status: 'removed' })
}
