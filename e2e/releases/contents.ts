import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gcm } from '@noble/ciphers/aes'
import {
  alertListSchema,
  clipDownloadSchema,
  clipListSchema,
  cloudPlanSchema,
  deliverySchema,
  openClip,
  ReelReader,
  type Device,
} from '@homecam/protocol'
import type { Account } from '../support/account'

/** All that the server holds for an owner, without what changes by itself. */
export async function readAccount(account: Account) {
  const { email, ntfy, ntfyTopic } = deliverySchema.parse(
    await account.call('GET', '/account/delivery')
  )
  const devices = await account.devices()
  return {
    user: await account.call('GET', '/account'),
    delivery: { email, ntfy, ntfyTopic },
    devices: await Promise.all(devices.map((device) => readDevice(account, device))),
    alerts: await readAlerts(account),
  }
}

export async function readAlerts(account: Account) {
  const { items } = alertListSchema.parse(await account.call('GET', '/alerts'))
  return Promise.all(
    items.map(async ({ thumbnailPath, ...alert }) => ({
      ...alert,
      picture: thumbnailPath && sha256(await download(account, thumbnailPath)),
    }))
  )
}

export async function readCloudClip(account: Account, id: string) {
  const grant = clipDownloadSchema.parse(await account.call('GET', `/clips/${id}/download`))
  const key = Buffer.from(grant.keyMaterial, 'base64')
  const sealed = await download(account, grant.url)
  return describeReel(openClip([sealed], (nonce, bytes) => gcm(key, nonce).decrypt(bytes)))
}

/** By its picture and sound alone, so that a release may change what wraps them. */
export async function describeReel(pieces: AsyncIterable<Uint8Array> | Uint8Array[]) {
  const reader = new ReelReader(0)
  for await (const piece of pieces) reader.push(piece)
  const frames: Uint8Array[] = []
  const sound: Uint8Array[] = []
  for (let record = reader.next(); record; record = reader.next()) {
    if (record.kind === 'keyframe' || record.kind === 'frame') frames.push(record.data)
    if (record.kind === 'audio') sound.push(record.data)
  }
  return {
    frames: frames.length,
    picture: sha256(Buffer.concat(frames)),
    sound: sha256(Buffer.concat(sound)),
  }
}

export function describeFile(file: string) {
  return { name: path.basename(file), sha256: sha256(readFileSync(file)) }
}

async function readDevice(account: Account, device: Device) {
  const { id, serial, type, name, room, timeZone, orientation, createdAt, unreadAlerts } = device
  const get = (part: string) => account.call('GET', `/devices/${id}/${part}`)
  const { active, retentionDays } = cloudPlanSchema.parse(await get('cloud-plan'))
  const clips = clipListSchema.parse(await get('clips')).items
  return {
    ...{ id, serial, type, name, room, timeZone, orientation, createdAt, unreadAlerts },
    picture: sha256(await download(account, `/devices/${id}/thumbnail`)),
    settings: await get('settings'),
    plan: { active, retentionDays },
    clips: await Promise.all(
      clips.map(async (clip) => ({ ...clip, ...(await readCloudClip(account, clip.id)) }))
    ),
  }
}

async function download({ url, session }: Account, route: string) {
  const headers = { authorization: `Bearer ${session!.accessToken}` }
  const response = await fetch(new URL(route, url), { headers })
  if (!response.ok) throw new Error(`GET ${route} gave ${response.status}`)
  return new Uint8Array(await response.arrayBuffer())
}

export function sha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex')
}
