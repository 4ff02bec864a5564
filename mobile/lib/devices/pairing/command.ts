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

/** On any other computer, such an address means that computer. */
export function isLoopback(server: string) {
  return /^(127(\.\d+){3}|\[::1\]|0\.0\.0\.0|(.+\.)?localhost\.?)$/.test(new URL(server).hostname)
}
