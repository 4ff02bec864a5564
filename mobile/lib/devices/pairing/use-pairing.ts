import type { DeviceType, WifiNetwork } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { checkedBy } from '@/lib/base/forms'
import { i18n } from '@/lib/base/i18n'
import { useDevice } from '@/lib/devices/device-list'
import { tokenFor, type PairingToken } from './token'

const MAX_NAME_BYTES = 32
const MIN_PASSWORD_BYTES = 8
const MAX_PASSWORD_BYTES = 64

export interface Attempt {
  pairingToken: PairingToken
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
  const [pairingToken, setPairingToken] = useState<PairingToken>()
  const wifiForm = useForm({
    resolver: checkedBy(wifiSchema),
    defaultValues: { name: '', password: '' },
  })
  const tokenRequest = useMutation({
    mutationFn: (deviceType: DeviceType) => tokenFor(deviceType, pairingToken),
    onSuccess: setPairingToken,
  })

  function goTo(next: Step) {
    tokenRequest.reset()
    setStep(next)
  }

  function showCode(deviceType: DeviceType, wifi?: WifiNetwork) {
    tokenRequest.mutate(deviceType, {
      onSuccess: (made) =>
        goTo({ name: 'code', attempt: { pairingToken: made, wifi }, startedAt: Date.now() }),
    })
  }

  const askForWifi = (deviceType: DeviceType) => goTo({ name: 'wifi', deviceType })

  return {
    step,
    wifiForm,
    claimed: useDevice(pairingToken?.deviceId ?? ''),
    busy: tokenRequest.isPending,
    error: tokenRequest.error,
    askForWifi,
    showCode,
    stepBack: () =>
      step.name === 'code'
        ? askForWifi(step.attempt.pairingToken.deviceType)
        : goTo({ name: 'type' }),
  }
}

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
