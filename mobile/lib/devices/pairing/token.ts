import {
  PAIRING_TOKEN_LIFETIME_MS,
  healthSchema,
  pairingTokenSchema,
  type DeviceType,
} from '@homecam/protocol'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { unlessGone } from '@/lib/base/api/changes'
import { ignoreReply, json, request } from '@/lib/base/api/client'
import { confirmed } from '@/lib/base/api/confirmed'
import { RequestError } from '@/lib/base/api/request-error'
import { serverLine } from '@/lib/base/api/server-line'
import { i18n } from '@/lib/base/i18n'
import { useSession } from '@/lib/base/session'
import { readDevice } from '@/lib/devices/edit-device'
import { phoneTimeZone } from '@/lib/devices/settings/time-zones'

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

const POLL_INTERVAL_MS = 2000

/** One wait, from the moment of mounting. */
export function useClaimWait(offer: Offer) {
  const [waited, setWaited] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PAIRING_WAIT_MS)
    return () => clearTimeout(timer)
  }, [])

  const [refusal, setRefusal] = useState<RequestError>()
  useEffect(
    () =>
      serverLine.messages.on((message) => {
        if (message.type !== 'claim_refused' || message.deviceId !== offer.deviceId) return
        setRefusal(new RequestError(message.error, 409))
      }),
    [offer.deviceId]
  )

  const { data, error } = useQuery({
    queryKey: ['pairing', offer.deviceId],
    queryFn: () => checkOffer(offer),
    enabled: ({ state }) => !waited && state.data !== 'gone',
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  })
  return { timedOut: waited || data === 'gone', unchecked: !!error, error: error ?? refusal }
}

/** Only the demo has a spare stand-in, which claims the token as a real device would. */
export function useDemoStandIn(offer: Offer) {
  const body = { token: offer.token, deviceType: offer.deviceType }
  const health = useQuery({
    queryKey: ['health'],
    queryFn: () => request({ path: '/health', read: json(healthSchema) }),
  })
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      confirmed(
        () => request({ method: 'POST', path: '/demo/stand-in', body, read: ignoreReply }),
        async () => ((await checkOffer(offer)) === 'claimed' ? undefined : false)
      ),
  })
  return {
    available: !!health.data?.demo,
    pair: () => mutate(),
    busy: isPending || isSuccess,
    error,
  }
}
