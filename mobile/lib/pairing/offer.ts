import { PAIRING_TOKEN_LIFETIME_MS, pairingTokenSchema, type DeviceType } from '@homecam/protocol'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { useSession } from '@/lib/auth/session'
import { unlessGone } from '@/lib/changes'
import { readDevice } from '@/lib/devices/edit-device'
import { i18n } from '@/lib/i18n'
import { phoneTimeZone } from '@/lib/settings/time-zones'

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
    body: { deviceType, timeZone: phoneTimeZone(), locale: i18n.resolvedLanguage },
    read: json(pairingTokenSchema),
  })
  const server = useSession.getState().server ?? ''
  return { server, token, deviceId, deviceType, madeAt: Date.now() }
}

/** A device that has claimed the offer joins the list. */
export async function checkOffer({ deviceId }: Offer) {
  const device = await unlessGone(readDevice(deviceId))
  if (!device) return 'gone'
  return device.status === 'pairing' ? 'open' : 'claimed'
}

function outlastsWait({ madeAt }: Offer) {
  return Date.now() + PAIRING_WAIT_MS < madeAt + PAIRING_TOKEN_LIFETIME_MS
}
