import { PAIRING_TOKEN_LIFETIME_MS, type DeviceType } from '@homecam/protocol'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { request } from '@/lib/base/api/client'
import { confirmed } from '@/lib/base/api/confirmed'
import { RequestError, unlessGone } from '@/lib/base/api/request-error'
import { serverLine } from '@/lib/base/api/server-line'
import { currentLocale } from '@/lib/base/i18n'
import { useSession } from '@/lib/base/session'
import { readDevice } from '@/lib/devices/edit-device'
import { phoneTimeZone } from '@/lib/devices/settings/time-zones'

export const PAIRING_WAIT_MS = 120_000
const POLL_INTERVAL_MS = 2000

export interface PairingToken {
  server: string
  token: string
  deviceId: string
  deviceType: DeviceType
  /** By the phone's clock, which may differ from the server's. */
  madeAt: number
}

/** The last token stays while it outlasts a wait, since the user may have copied it already. */
export async function tokenFor(deviceType: DeviceType, last?: PairingToken): Promise<PairingToken> {
  if (
    last?.deviceType === deviceType &&
    outlastsWait(last) &&
    (await checkToken(last)) !== 'gone'
  ) {
    return last
  }
  const { token, deviceId } = await request('createPairingToken', {
    body: { deviceType, timeZone: phoneTimeZone(), locale: currentLocale() },
  })
  const server = useSession.getState().server ?? ''
  return { server, token, deviceId, deviceType, madeAt: Date.now() }
}

/** A device that has claimed the token joins the list. */
export async function checkToken({ deviceId }: PairingToken) {
  const device = await unlessGone(readDevice(deviceId))
  if (!device) return 'gone'
  return device.status === 'pairing' ? 'open' : 'claimed'
}

function outlastsWait({ madeAt }: PairingToken) {
  return Date.now() + PAIRING_WAIT_MS < madeAt + PAIRING_TOKEN_LIFETIME_MS
}

/** One wait, from the moment of mounting. */
export function useClaimWait(pairingToken: PairingToken) {
  const [waited, setWaited] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), PAIRING_WAIT_MS)
    return () => clearTimeout(timer)
  }, [])

  const [refusal, setRefusal] = useState<RequestError>()
  useEffect(
    () =>
      serverLine.messages.on((message) => {
        if (message.type !== 'claim_refused' || message.deviceId !== pairingToken.deviceId) return
        setRefusal(new RequestError(message.error, 409))
      }),
    [pairingToken.deviceId]
  )

  const { data, error } = useQuery({
    queryKey: ['pairing', pairingToken.deviceId],
    queryFn: () => checkToken(pairingToken),
    enabled: ({ state }) => !waited && state.data !== 'gone',
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  })
  return { timedOut: waited || data === 'gone', unchecked: !!error, error: error ?? refusal }
}

/** Only the demo has a spare stand-in, which claims the token as a real device would. */
export function useDemoStandIn(pairingToken: PairingToken) {
  const body = { token: pairingToken.token, deviceType: pairingToken.deviceType }
  const health = useQuery({
    queryKey: ['health'],
    queryFn: () => request('health'),
  })
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      confirmed(
        () => request('pairStandIn', { body }),
        async () => ((await checkToken(pairingToken)) === 'claimed' ? undefined : false)
      ),
  })
  return {
    available: !!health.data?.demo,
    pair: () => mutate(),
    busy: isPending || isSuccess,
    error,
  }
}
