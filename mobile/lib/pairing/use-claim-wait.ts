import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { RequestError } from '@/lib/api/request-error'
import { serverLine } from '@/lib/api/server-line'
import { checkOffer, PAIRING_WAIT_MS, type Offer } from './offer'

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
