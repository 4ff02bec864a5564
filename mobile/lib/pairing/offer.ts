import {
  deviceSchema,
  PAIRING_TOKEN_LIFETIME_MS,
  pairingTokenSchema,
  type DeviceType,
} from '@homecam/protocol'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { useSession } from '@/lib/auth/session'
import { storeDevice } from '@/lib/devices/device-list'

export const PAIRING_WAIT_MS = 120_000

export interface Offer {
  server: string
  token: string
  deviceId: string
  deviceType: DeviceType
  /** By the phone's clock, which may differ from the server's. */
  madeAt: number
}

/** The last token stays while it outlasts a wait, since the user may have copied it already. */
export async function offerFor(deviceType: DeviceType, last?: Offer): Promise<Offer> {
  if (
    last?.deviceType === deviceType &&
    outlastsWait(last) &&
    (await checkOffer(last)) !== 'gone'
  ) {
    return last
  }
  const { token, deviceId } = await request({
    method: 'POST',
    path: '/devices/pairing-token',
    body: { deviceType, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    read: json(pairingTokenSchema),
  })
  const server = useSession.getState().server ?? ''
  return { server, token, deviceId, deviceType, madeAt: Date.now() }
}

/** A device that has claimed the offer joins the list. */
export async function checkOffer({ deviceId }: Offer) {
  try {
    const device = await request({ path: `/devices/${deviceId}`, read: json(deviceSchema) })
    if (device.status === 'pairing') return 'open'
    storeDevice(device)
    return 'claimed'
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return 'gone'
    throw error
  }
}

function outlastsWait({ madeAt }: Offer) {
  return Date.now() + PAIRING_WAIT_MS < madeAt + PAIRING_TOKEN_LIFETIME_MS
}
