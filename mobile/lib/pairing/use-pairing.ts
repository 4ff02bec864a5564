import type { DeviceType, WifiNetwork } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useDevice } from '@/lib/devices'
import { checkedBy } from '@/lib/forms'
import { offerFor, type Offer } from './offer'
import { wifiSchema } from './wifi'

export interface Attempt {
  offer: Offer
  wifi?: WifiNetwork
}

type Step =
  | { name: 'type' }
  | { name: 'wifi'; deviceType: DeviceType }
  | { name: 'code'; attempt: Attempt; startedAt: number }

export type Pairing = ReturnType<typeof usePairing>

/** Holds what was typed in every step, so that going back loses nothing. */
export function usePairing() {
  const [step, setStep] = useState<Step>({ name: 'type' })
  const [offer, setOffer] = useState<Offer>()
  const wifiForm = useForm({
    resolver: checkedBy(wifiSchema),
    defaultValues: { name: '', password: '' },
  })
  const offering = useMutation({
    mutationFn: (deviceType: DeviceType) => offerFor(deviceType, offer),
    onSuccess: setOffer,
  })

  function goTo(next: Step) {
    offering.reset()
    setStep(next)
  }

  function showCode(deviceType: DeviceType, wifi?: WifiNetwork) {
    offering.mutate(deviceType, {
      onSuccess: (made) =>
        goTo({ name: 'code', attempt: { offer: made, wifi }, startedAt: Date.now() }),
    })
  }

  const askForWifi = (deviceType: DeviceType) => goTo({ name: 'wifi', deviceType })

  return {
    step,
    wifiForm,
    claimed: useDevice(offer?.deviceId ?? ''),
    busy: offering.isPending,
    error: offering.error,
    askForWifi,
    showCode,
    stepBack: () =>
      step.name === 'code' ? askForWifi(step.attempt.offer.deviceType) : goTo({ name: 'type' }),
  }
}
