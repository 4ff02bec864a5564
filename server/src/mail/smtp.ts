import { parseUrlWithoutLogin, UserError } from '@homecam/protocol'
import { AbortError } from 'p-retry'
import type { MailCarrier } from './mailer'

const THIS_COMPUTER = ['localhost', '127.0.0.1', '::1']

export interface SmtpOptions {
  smtpUrl?: string
  smtpUser?: string
  smtpPassword?: string
  mailFrom?: string
}

export function smtpMailer(smtpUrl: string, options: SmtpOptions): MailCarrier {
  const user = options.smtpUser?.trim()
  const from = options.mailFrom ?? user
  const endpoint = parseEndpoint(smtpUrl.trim())
  if (!from?.includes('@')) throw new UserError("Give the sender's address with --mail-from.")
  if (!user !== !options.smtpPassword) {
    throw new UserError('Give both --smtp-user and --smtp-password, or neither.')
  }
  // Mail that never leaves the computer needs no TLS, and a local server's certificate is its own.
  const isElsewhere = !THIS_COMPUTER.includes(endpoint.host)
  const settings = {
    ...endpoint,
    requireTLS: isElsewhere,
    tls: { rejectUnauthorized: isElsewhere },
    auth: user ? { user, pass: options.smtpPassword } : undefined,
  }
  return {
    async send({ to, ...mail }) {
      const transport = (await import('nodemailer')).createTransport(settings)
      // As a text, the address would be parsed as a list of names and addresses.
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } }).catch(explain)
    },
    forget: async () => {},
  }
}

/** In SMTP, a reply from 500 up is final, and one from 400 asks for a later try. */
function explain(error: Error & { responseCode?: number }): never {
  throw (error.responseCode ?? 0) >= 500 ? new AbortError(error) : error
}

function parseEndpoint(text: string) {
  if (text.includes('@')) {
    throw new UserError('Give the login with --smtp-user and --smtp-password, not in --smtp-url.')
  }
  const url = /^smtps?:\/\/[^/]/i.test(text) && parseUrlWithoutLogin(text)
  if (!url) throw new UserError('Give --smtp-url as smtp://HOST:587 or smtps://HOST:465.')
  const port = Number(url.port) || (url.protocol === 'smtps:' ? 465 : 587)
  return {
    host: url.hostname.toLowerCase().replace(/^\[|\]$/g, ''),
    port,
    secure: url.protocol === 'smtps:' || port === 465,
  }
}
