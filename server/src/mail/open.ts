import { join } from 'node:path'
import type { Logger } from 'pino'
import type { Mail, Mailer } from './mailer'
import { outbox, OUTBOX_FOLDER } from './outbox'
import { smtpMailer, type SmtpOptions } from './smtp'

/** Gmail allows 500, and its owner may want some. */
const DEFAULT_MAILS_PER_DAY = 450

export interface MailOptions extends SmtpOptions {
  mailPerDay?: number
  /** Sees every mail, besides its delivery. */
  onMail?: (mail: Mail) => void
}

export function openMailer(options: MailOptions, dataDir: string | undefined, log: Logger): Mailer {
  const box = dataDir === undefined ? undefined : outbox(join(dataDir, OUTBOX_FOLDER), log)
  const carrier = options.smtpUrl ? smtpMailer(options.smtpUrl, options) : box
  return {
    perDay: options.smtpUrl ? (options.mailPerDay ?? DEFAULT_MAILS_PER_DAY) : undefined,
    failingFor: new Set(),
    async send(mail) {
      await carrier?.send(mail)
      options.onMail?.(mail)
    },
    // The outbox may hold mail from before SMTP was set.
    forget: async (address) => box?.forget(address),
  }
}
