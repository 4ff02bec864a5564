import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

/** The codes in the outbox of the server with that folder. */
export function mailedCodes(data: string) {
  return readdirSync(data, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.startsWith('outbox') && file.endsWith('.txt'))
    .flatMap(
      (file) => /^Subject: (\d+)/m.exec(readFileSync(path.join(data, file), 'utf8'))?.[1] ?? []
    )
}
