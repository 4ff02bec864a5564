import { deviceSchema, pairingTokenSchema, type DeviceType } from '@homecam/protocol'
import { skipToken, useMutation, useQuery } from '@tanstack/react-query'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { useSession } from '@/lib/auth/session'
import { pairingCommand } from './command'

const POLL_INTERVAL_MS = 2000

export function usePairing() {
  const offering = useMutation({ mutationFn: createOffer })
  const offer = offering.data
  const claim = useQuery({
    queryKey: ['pairing', offer?.deviceId],
    queryFn: offer ? () => fetchClaim(offer.deviceId) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.device || state.data?.expired ? false : POLL_INTERVAL_MS,
    gcTime: 0,
  })
  return {
    offer,
    claimed: claim.data?.device,
    expired: claim.data?.expired ?? false,
    error: offering.error ?? claim.error,
    pendingType: offering.isPending ? offering.variables : undefined,
    start: offering.mutate,
  }
}

async function createOffer(deviceType: DeviceType) {
  const { token, deviceId } = await request({
    method: 'POST',
    path: '/devices/pairing-token',
    body: { deviceType, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    read: json(pairingTokenSchema),
  })
  const command = pairingCommand(useSession.getState().server ?? '', deviceType, token)
  return { deviceId, deviceType, command }
}

/** The server forgets the device when its token expires, so the phone's clock plays no part. */
async function fetchClaim(deviceId: string) {
  try {
    const device = await request({ path: `/devices/${deviceId}`, read: json(deviceSchema) })
    return { device: device.status === 'pairing' ? undefined : device, expired: false }
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return { expired: true }
    throw error
  }
}
