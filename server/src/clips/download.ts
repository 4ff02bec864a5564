import { endpointPath } from '@homecam/protocol'
import { jwtVerify, SignJWT } from 'jose'
import { unseal } from '../base/crypto'
import { forbidden, notFound, Refusal } from '../base/errors'
import { type Context, timestamp } from '../context'
import type { ClipRow } from '../database/tables'
import { CLIP_LINK_LIFETIME_MS } from '../limits'
import type { Keys } from '../storage/keys'

export async function requireOwnClip(context: Context, ownerId: string, id: string) {
  const clip = await requireClip(context, id)
  if (clip.ownerId !== ownerId) throw forbidden('clip')
  return clip
}

export async function grantDownload(
  { keys, now, elapsed }: Context,
  clip: ClipRow,
  origin: string
) {
  const expiresAtSec = Math.floor((elapsed.now() + CLIP_LINK_LIFETIME_MS) / 1000)
  const ticket = await new SignJWT({ sub: clip.id, exp: expiresAtSec })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(elapsed.now()))
    .sign(keys.clipLinks)
  return {
    url: origin + endpointPath('getClipFile', { query: { ticket } }),
    expiresAt: timestamp({ now }, expiresAtSec * 1000 - elapsed.now()),
    keyMaterial: unwrapKey(keys, clip).toString('base64'),
  }
}

export function unwrapKey(keys: Keys, clip: ClipRow) {
  return unseal(keys.clipKeys, Buffer.from(clip.wrappedKey, 'base64'), clip.id)
}

export async function readClipFile(context: Context, ticket: string) {
  const { payload } = await jwtVerify(ticket, context.keys.clipLinks, {
    algorithms: ['HS256'],
    currentDate: new Date(context.elapsed.now()),
    maxTokenAge: CLIP_LINK_LIFETIME_MS / 1000,
  }).catch(() => {
    throw new Refusal(403, 'link_expired', 'The link is wrong or has expired')
  })
  const { id } = await requireClip(context, payload.sub!)
  const file = await context.clipFiles.read(id)
  if (!file) throw notFound('clip')
  return file
}

function requireClip({ db }: Context, id: string) {
  return db
    .selectFrom('clips')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('clip'))
}
