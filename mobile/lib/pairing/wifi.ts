import type { WifiNetwork } from '@homecam/protocol'
import { z } from 'zod'
import { i18n } from '@/lib/i18n'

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
