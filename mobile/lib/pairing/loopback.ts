/** On any other computer, such an address means that computer. */
export function isLoopback(server: string) {
  return /^(127(\.\d+){3}|\[::1\]|0\.0\.0\.0|(.+\.)?localhost\.?)$/.test(new URL(server).hostname)
}
