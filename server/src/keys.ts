import { hkdfSync, randomBytes } from 'node:crypto'
import { UserError } from '@homecam/protocol'
import { readFileIfPresent, writePrivateFile } from './private-file'

const KEY_BYTES = 32

export type Keys = Record<
  'accessTokens' | 'refreshTokens' | 'blobs' | 'mailCodes' | 'claims' | 'clipKeys' | 'clipLinks',
  Buffer
>

export function deriveKeys(master: Buffer = randomBytes(KEY_BYTES)): Keys {
  const derive = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', master, '', purpose, KEY_BYTES))
  return {
    accessTokens: derive('access tokens'),
    refreshTokens: derive('refresh tokens'),
    blobs: derive('blobs'),
    mailCodes: derive('mail codes'),
    claims: derive('claims'),
    clipKeys: derive('clip keys'),
    clipLinks: derive('clip links'),
  }
}

export async function loadKeys(path: string) {
  let master: Buffer | undefined = await readFileIfPresent(path)
  if (!master) {
    master = randomBytes(KEY_BYTES)
    await writePrivateFile(path, master)
  }
  if (master.length !== KEY_BYTES) {
    throw new UserError(
      `${path} is damaged. Restore it, or delete it to sign everyone out and lose all cloud clips.`
    )
  }
  return deriveKeys(master)
}
