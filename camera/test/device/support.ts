import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Emitter } from '@homecam/protocol'
import { pino } from 'pino'
import { onTestFinished } from 'vitest'
import { WarmBuffer } from '../../src/media/warm-buffer'

export const log = pino({ level: 'silent' })

export function newFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'homecam-device-'))
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }))
  return dir
}

export async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return `http://127.0.0.1:${(server.address() as any).port}`
}

export function fakeChannel(): any {
  return {
    status: { fault: null, hasSound: false, size: null },
    statusChanges: new Emitter(),
    original: new WarmBuffer({ keepMs: 10_000, maxBytes: 1000 }),
  }
}

export function acceptClaim(response, ownerId = randomUUID()) {
  response.end(JSON.stringify({ deviceId: randomUUID(), secret: randomUUID(), ownerId }))
}

export function refuseClaim(response, code, message) {
  response.writeHead(403).end(JSON.stringify({ field: null, message, code }))
}
