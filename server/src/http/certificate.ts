import { createPrivateKey, X509Certificate } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import type { Server } from 'node:https'
import { createSecureContext } from 'node:tls'
import { UserError } from '@homecam/protocol'
import type { Logger } from 'pino'

const CHECK_INTERVAL_MS = 10_000

export interface CertificateOptions {
  /** PEM files: the certificate followed by its chain, and its key. */
  tlsCert?: string
  tlsKey?: string
}

export type Certificate = NonNullable<Awaited<ReturnType<typeof loadCertificate>>>

export async function loadCertificate(options: CertificateOptions, now: () => number) {
  const { tlsCert, tlsKey } = options
  if (!tlsCert && !tlsKey) return undefined
  if (!tlsCert || !tlsKey) throw new UserError('--tls-cert and --tls-key go together.')

  const [cert, key] = [await readPem('--tls-cert', tlsCert), await readPem('--tls-key', tlsKey)]
  const leaf = parse(() => new X509Certificate(cert), `${tlsCert} holds no certificate.`)
  const privateKey = parse(
    () => createPrivateKey(key),
    key.includes('ENCRYPTED')
      ? `${tlsKey} has a passphrase. Give a copy without one, as "openssl pkey" writes it.`
      : `${tlsKey} holds no private key in PEM form.`
  )
  if (!leaf.checkPrivateKey(privateKey)) {
    throw new UserError(`${tlsKey} is not the key of the first certificate in ${tlsCert}.`)
  }
  const end = new Date(leaf.validTo)
  if (end.getTime() <= now()) {
    throw new UserError(`The certificate in ${tlsCert} expired at ${end.toISOString()}. Renew it.`)
  }
  parse(
    () => createSecureContext({ cert, key }),
    `${tlsCert} cannot be used: it is not all PEM, or its key is too weak.`
  )
  return { pair: { cert, key }, leaf }
}

/**
 * Serves a renewed pair once both of its files are in place. The files are read rather than
 * watched, since renewal often moves a symbolic link. Returns the function that stops it.
 */
export function followRenewals(
  server: Server,
  first: Certificate,
  options: CertificateOptions & { log: Logger },
  now: () => number
) {
  let served = first.pair.cert
  let lastProblem: string | undefined

  async function check() {
    const { pair, leaf } = (await loadCertificate(options, now))!
    lastProblem = undefined
    if (pair.cert.equals(served)) return
    server.setSecureContext(pair)
    served = pair.cert
    options.log.info(`Serving the new certificate, which lasts until ${leaf.validTo}`)
  }

  function complain({ message }: Error) {
    if (message !== lastProblem) options.log.warn(`${message} The earlier one stays in use.`)
    lastProblem = message
  }

  const timer = setInterval(() => void check().catch(complain), CHECK_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** A name or address under which clients accept the certificate: `address`, if that is one. */
export function certifiedHost({ leaf }: Certificate, address: string) {
  if (leaf.checkIP(address)) return address
  return /(?:^|, )DNS:([\w.-]+)/.exec(leaf.subjectAltName ?? '')?.[1] ?? address
}

function readPem(option: string, path: string) {
  return readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = { ENOENT: 'there is no such file', EACCES: 'this user may not' }[String(code)]
    throw new UserError(`Cannot read ${option} ${path}: ${cause ?? code}.`)
  })
}

function parse<Value>(read: () => Value, problem: string) {
  try {
    return read()
  } catch {
    throw new UserError(problem)
  }
}
