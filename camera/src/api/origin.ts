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

/** By the codes of Node's TLS errors. */
const ADVICE: [RegExp, string][] = [
  [
    /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/,
    "Its certificate is not trusted here. Name its authority's PEM file in NODE_EXTRA_CA_CERTS, or give the server the full chain.",
  ],
  [/ALTNAME_INVALID/, 'Its certificate is for another name. Use that name as its address.'],
  [/CERT_HAS_EXPIRED/, "Its certificate has expired, or this computer's clock is wrong."],
  [/CERT_NOT_YET_VALID/, "Its certificate is not valid yet. Check this computer's clock."],
  [/EPROTO|WRONG_VERSION_NUMBER/, 'It may speak plain HTTP on that port.'],
]

export function whyUnreachable(server: string, error?: NodeJS.ErrnoException) {
  const cause = error?.code ?? error?.message ?? 'no answer'
  const advice = ADVICE.find(([codes]) => codes.test(cause))?.[1] ?? ''
  return `Cannot reach the server at ${server} (${cause}). ${advice}`.trim()
}
