import { randomUUID } from 'node:crypto'
import { CLIP_KEY_HEADER } from '@homecam/protocol'
import { makeClip } from './sealed-clip'

export * from './sealed-clip'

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
