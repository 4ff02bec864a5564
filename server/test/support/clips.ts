import { randomBytes, randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'
import { CLIP_KEY_HEADER, encodeRecord, sealClip } from '@homecam/protocol'
import { gcm } from '@noble/ciphers/aes'

export async function sealRecords(records) {
  const key = randomBytes(32)
  const encrypt = (nonce, bytes) => gcm(key, nonce).encrypt(bytes)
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

export function upload(stage, { secret }, { key, body }, fields = {}) {
  const query = new URLSearchParams({ id: randomUUID(), ...fields })
  const headers = { [CLIP_KEY_HEADER]: key }
  return stage.call('POST', `/device/clips?${query}`, { token: secret, body, headers })
}

/** Resolves to the clip's id. */
export async function addClip(stage, device, startAt = stage.timeIn(-5000), options = {}) {
  return (await upload(stage, device, await makeClip(startAt, options))).body.clipId
}

/** Resolves to the sealed clip and its key, in the form that `makeClip` gives them. */
export async function download(stage, owner, clipId) {
  const grant = (await stage.as(owner, 'GET', `/clips/${clipId}/download`)).body
  const { body } = await stage.call('GET', grant.url.replace(stage.server.url, ''))
  return { key: grant.keyMaterial, body }
}
