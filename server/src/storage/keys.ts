import { hkdfSync, randomBytes } from 'node:crypto'
import { basename, dirname } from 'node:path'
import { UserError } from '@homecam/protocol'
import { readFileIfPresent, removeDrafts, writePrivateFile } from '@homecam/protocol/disk'

export const KEY_BYTES = 32

export type Keys = Record<
  'accessTokens' | 'refreshTokens' | 'blobs' | 'mailCodes' | 'claims' | 'clipKeys' | 'clipLinks',
  Buffer
>

export function deriveKeys(master: Buffer): Keys {
  return {
    accessTokens: derive(master, 'access tokens'),
    refreshTokens: derive(master, 'refresh tokens'),
    blobs: derive(master, 'blobs'),
    mailCodes: derive(master, 'mail codes'),
    claims: derive(master, 'claims'),
    clipKeys: derive(master, 'clip keys'),
    clipLinks: derive(master, 'clip links'),
  }
}

export function newMasterKey() {
  return randomBytes(KEY_BYTES)
}

/** Tells one key from another, and is no help in finding it. */
export function fingerprintOf(master: Buffer) {
  return derive(master, 'fingerprint').toString('hex')
}

export async function readMasterKey(path: string) {
  const master = await readFileIfPresent(path)
  if (!master || master.length === KEY_BYTES) return master
  throw new UserError(
    `${path} is damaged. Put your copy of it there, or delete it if there is none.`
  )
}

export async function writeMasterKey(path: string, master: Buffer) {
  await removeDrafts(dirname(path), { of: basename(path) })
  await writePrivateFile(path, master)
}

function derive(master: Buffer, purpose: string) {
  return Buffer.from(hkdfSync('sha256', master, '', purpose, KEY_BYTES))
}
