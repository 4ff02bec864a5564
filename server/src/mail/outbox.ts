import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { makeFolder, writePrivateFile } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { digest } from '../base/crypto'
import type { MailCarrier } from './mailer'

export const OUTBOX_FOLDER = 'outbox'

/** A folder for each address, and a text file for each mail. */
export function outbox(dir: string, log: Logger): MailCarrier {
  const folderOf = (address: string) => join(dir, digest(address).slice(0, 16))
  return {
    async send({ to, subject, text }) {
      await makeFolder(folderOf(to))
      const path = join(folderOf(to), `${randomUUID()}.txt`)
      await writePrivateFile(path, Buffer.from(`To: ${to}\nSubject: ${subject}\n\n${text}\n`))
      log.info({ path }, 'A mail is in the outbox')
    },
    forget: (address) => rm(folderOf(address), { recursive: true, force: true }),
  }
}
