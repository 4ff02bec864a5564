import type { DeviceType } from '@homecam/protocol'

/** The command's parts, to be joined by spaces. */
export function pairingCommand(server: string, type: DeviceType, token: string) {
  return [
    'homecam camera',
    `--server ${quote(server)}`,
    `--type ${type}`,
    `--pair ${quote(token)}`,
    '--source SOURCE',
  ]
}

/** A shell reads the brackets of an IPv6 address as a pattern. */
function quote(word: string) {
  return /^[\w:/.-]+$/.test(word) ? word : `'${word.replaceAll("'", `'\\''`)}'`
}
