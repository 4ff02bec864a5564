import type { DeviceType, WifiNetwork } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { checkedBy } from '@/lib/base/forms'
import { i18n } from '@/lib/base/i18n'
import { useDevice } from '@/lib/devices/device-list'
import { offerFor, type Offer } from './token'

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

const MAX_NAME_BYTES = 32
const MIN_PASSWORD_BYTES = 8
const MAX_PASSWORD_BYTES = 64

/** Nothing is trimmed: a space at the end is part of a network's name or password. */
export const wifiSchema = z.object({
  name: z
    .string()
    .min(1)
    .refine((name) => byteLength(name) <= MAX_NAME_BYTES, {
      error: () => i18n.t('devices.pairing.wifi.nameTooLong'),
    }),
  password: z.string().refine(isWifiPassword, {
    error: () => i18n.t('devices.pairing.wifi.badPassword'),
  }),
}) satisfies z.ZodType<WifiNetwork>

function isWifiPassword(password: string) {
  const bytes = byteLength(password)
  return bytes === 0 || (bytes >= MIN_PASSWORD_BYTES && bytes <= MAX_PASSWORD_BYTES)
}

function byteLength(text: string) {
  return new TextEncoder().encode(text).length
}
