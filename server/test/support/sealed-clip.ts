import { randomBytes } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { encodeRecord, sealClip } from '@homecam/protocol'
import { gcm } from '@noble/ciphers/aes'

export async function sealRecords(records: Parameters<typeof encodeRecord>[0][]) {
  const key = randomBytes(32)
  const encrypt = (nonce: Uint8Array, bytes: Uint8Array) => gcm(key, nonce).encrypt(bytes)
  const body = await buffer(sealClip(records.map(encodeRecord), encrypt))
  return { key: key.toString('base64'), body }
}

export function makeClip(startAt: string, { seconds = 15, bytes = 100 } = {}) {
  const at = Date.parse(startAt)
  return sealRecords([
    { kind: 'clip', at },
    { kind: 'keyframe', at, data: new Uint8Array(bytes) },
    { kind: 'end', at: at + seconds * 1000 },
  ])
}
