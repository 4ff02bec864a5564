import { UserError } from '@homecam/protocol'

/** Each `sslmode` of psql, and node-postgres's own, as the one that the driver is to apply. */
const SSL_MODES = new Map([
  ['disable', 'disable'],
  ['allow', 'prefer'],
  ['prefer', 'prefer'],
  ['require', 'require'],
  ['no-verify', 'require'],
  ['verify-ca', 'verify-ca'],
  ['verify-full', 'verify-full'],
])

/** A bare `/`, `?` or `#` in a password would make a host name of what comes before it. */
const FORM = /^postgres(ql)?:\/\/([^/?#]*@)?[\w.:%[\]-]*\/(?=.)[^@#?=]*(\?[^@#]*)?$/i

export const NO_TLS = /does not support SSL/

const ADVICE: [RegExp, string][] = [
  [NO_TLS, 'Switch TLS on there, or write sslmode=disable.'],
  [/no encryption|SSL.* required|sslmode=require/i, 'Add ?sslmode=require to the address.'],
  [/altnames|cert's CN/, 'Write the host name that its certificate has, or sslmode=verify-ca.'],
  [
    /self.signed|unable to (verify|get)/,
    "Add &sslrootcert=FILE with its host's authority, or write sslmode=require to encrypt without that check.",
  ],
]

/**
 * Makes the driver read the address as psql does. `unencrypted` is where to turn if the database
 * has no TLS, when the address allows it.
 */
export function readAddress(text: string) {
  const url = parse(text.trim())
  const query = url.searchParams
  const trustsSystem = query.get('sslrootcert') === 'system'
  if (trustsSystem) query.delete('sslrootcert')
  const asked = query.get('sslmode') || (trustsSystem ? 'verify-full' : undefined)
  if (!asked) return { address: url.href }
  const mode = SSL_MODES.get(asked)
  if (!mode) {
    throw new UserError(
      'In --database-url, sslmode is disable, allow, prefer, require, verify-ca or verify-full.'
    )
  }
  query.set('uselibpqcompat', 'true')
  function withMode(sslmode: string) {
    query.set('sslmode', sslmode)
    return url.href
  }
  if (mode === 'prefer') return { address: withMode(mode), unencrypted: withMode('disable') }
  // Anyone can have a certificate from a public authority, so then the name has to fit too.
  const isPublic = trustsSystem || (mode === 'verify-ca' && !query.get('sslrootcert'))
  return { address: withMode(isPublic && mode !== 'disable' ? 'verify-full' : mode) }
}

export function withAdvice(cause: string) {
  const advice = ADVICE.find(([pattern]) => pattern.test(cause))?.[1]
  return advice ? `${cause}. ${advice}` : cause
}

function parse(address: string) {
  if (FORM.test(address) && URL.canParse(address)) {
    return new URL(address.replace(/%(?![\da-f]{2})/gi, '%25'))
  }
  throw new UserError(
    'Give --database-url as postgres://USER:PASSWORD@HOST/DATABASE. In the password, write / as %2F, ? as %3F and # as %23.'
  )
}
