import { PAIRING_TOKEN_LENGTH } from './constants'

const MARK = 'HOMECAM'
const VERSION = '1'
const SEPARATOR = '|'
const LONE_SURROGATE = /[\ud800-\udfff]/gu

export interface WifiNetwork {
  name: string
  /** Empty for an open network. */
  password: string
}

/** What the app shows as a QR code, for a device to read. */
export interface PairingCode {
  server: string
  token: string
  wifi?: WifiNetwork
}

export type ParsedPairingCode =
  | { code: PairingCode; problem?: undefined }
  | { code?: undefined; problem: 'foreign' | 'version' | 'damaged' }

/**
 * `HOMECAM|1|server|token`, then `|name|password` for a Wi-Fi network. Fields are percent-encoded,
 * because QR readers guess the character set of anything but ASCII.
 */
export function encodePairingCode({ server, token, wifi }: PairingCode) {
  const fields = [server, token, ...(wifi ? [wifi.name, wifi.password] : [])]
  const encoded = fields.map((field) => encodeURI(field.replace(LONE_SURROGATE, '\ufffd')))
  return [MARK, VERSION, ...encoded].join(SEPARATOR)
}

export function parsePairingCode(text: string): ParsedPairingCode {
  const [mark, version, ...fields] = text.split(SEPARATOR)
  if (mark !== MARK || version === undefined) return { problem: 'foreign' }
  if (version !== VERSION) return { problem: 'version' }
  const [server, token, name, password, ...extra] = decodeFields(fields)
  if (!server || token?.length !== PAIRING_TOKEN_LENGTH) return { problem: 'damaged' }
  if (name === undefined) return { code: { server, token } }
  if (!name || password === undefined || extra.length > 0) return { problem: 'damaged' }
  return { code: { server, token, wifi: { name, password } } }
}

function decodeFields(fields: string[]) {
  try {
    return fields.map(decodeURIComponent)
  } catch {
    return []
  }
}
