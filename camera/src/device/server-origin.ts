import { parseServerAddress, UserError } from '@homecam/protocol'

const PROBLEMS = {
  malformed:
    'The server address should look like https://cameras.example.com or http://192.168.1.10:8470',
  insecure: 'Plain HTTP is only for a server on the home network. Use its https:// address.',
}

export function serverOrigin(address: string) {
  const { url, problem } = parseServerAddress(address)
  if (problem) throw new UserError(PROBLEMS[problem])
  return url
}
