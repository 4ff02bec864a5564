import { randomBytes, randomUUID } from 'node:crypto'
import {
  type claimSchema,
  type DeviceType,
  type Locale,
  localeSchema,
  OFFLINE_AFTER_MS,
  PAIRING_TOKEN_LENGTH,
  PAIRING_TOKEN_LIFETIME_MS,
  type pairingRequestSchema,
  type StandInRequest,
  UserError,
} from '@homecam/protocol'
import type { z } from 'zod'
import { digest, keyedDigest } from '../base/crypto'
import { notFound, Refusal } from '../base/errors'
import { type Context, inAccount, timestamp } from '../context'
import type { Database } from '../database/tables'
import { MAX_DEVICES_PER_ACCOUNT } from '../limits'
import { announceDevice, existingDevices } from './devices'

const UNIQUE_VIOLATION = '23505'

const DEFAULT_NAMES: Record<DeviceType, Record<Locale, string>> = {
  ptz_camera: { en: 'Pan-tilt camera', es: 'Cámara motorizada' },
  camera: { en: 'Camera', es: 'Cámara' },
  recorder: { en: 'Recorder', es: 'Grabador' },
  doorbell: { en: 'Doorbell', es: 'Timbre' },
}

export async function createPairingToken(
  context: Context,
  ownerId: string,
  { deviceType, timeZone, locale }: z.infer<typeof pairingRequestSchema>
) {
  const token = randomBytes(PAIRING_TOKEN_LENGTH / 2).toString('hex')
  const deviceId = randomUUID()
  const expiresAt = timestamp(context.elapsed, PAIRING_TOKEN_LIFETIME_MS)
  const language = locale ?? localeSchema.catch('en').parse(await chosenLocale(context, ownerId))
  await inAccount(context, ownerId, async ({ db }) => {
    const owned = await existingDevices({ db }).where('ownerId', '=', ownerId).execute()
    if (owned.length >= MAX_DEVICES_PER_ACCOUNT) {
      const message = `An account holds at most ${MAX_DEVICES_PER_ACCOUNT} devices and open pairing tokens`
      throw new Refusal(409, 'too_many_devices', message)
    }
    await db
      .insertInto('devices')
      .values({
        id: deviceId,
        ownerId,
        type: deviceType,
        name: DEFAULT_NAMES[deviceType][language],
        timeZone,
        status: 'pairing',
        lastSeenAt: timestamp(context),
        firmware: '',
        cardState: 'none',
        channels: '[]',
        unreadAlerts: 0,
        streamRoomId: randomUUID(),
        createdAt: timestamp(context),
      })
      .execute()
    await db
      .insertInto('pairingTokens')
      .values({ tokenHash: digest(token), deviceId, expiresAt })
      .execute()
  })
  return { token, expiresAt: timestamp(context, PAIRING_TOKEN_LIFETIME_MS), deviceId }
}

/**
 * A refusal rolls everything back, so it does not spend the token. The secret follows from the
 * claim's key, so only the device that holds the key can ask for a lost reply again.
 */
export async function claimDevice(
  context: Context,
  {
    token,
    serial,
    firmware,
    claimKey = randomBytes(32).toString('hex'),
  }: z.infer<typeof claimSchema>
) {
  const secret = keyedDigest(context.keys.claims, token, serial, claimKey)
  const claim = async (db: Database) => {
    const offered = db
      .selectFrom('pairingTokens')
      .select('deviceId')
      .where('tokenHash', '=', digest(token))
    // Claims of one token wait here for each other.
    await existingDevices({ db }).where('id', 'in', offered).forNoKeyUpdate().execute()
    const claimedBefore = await existingDevices({ db })
      .where('secretHash', '=', digest(secret))
      .executeTakeFirst()
    if (claimedBefore) return claimedBefore
    const { deviceId } = await db
      .updateTable('pairingTokens')
      .set({ claimedBySerial: serial })
      .where('tokenHash', '=', digest(token))
      .where('claimedBySerial', 'is', null)
      .where('expiresAt', '>', timestamp(context.elapsed))
      .returning('deviceId')
      .executeTakeFirstOrThrow(invalidToken)
    const { ownerId } = await existingDevices({ db })
      .where('id', '=', deviceId)
      .executeTakeFirstOrThrow(invalidToken)
    const holder = await existingDevices({ db }).where('serial', '=', serial).executeTakeFirst()
    if (holder) {
      const refusal = holder.ownerId === ownerId ? alreadyPaired() : boundElsewhere()
      const error = refusal.toJSON()
      await context.bus.publish('apps', ownerId, { type: 'claim_refused', deviceId, error })
      throw refusal
    }
    return db
      .updateTable('devices')
      .set({
        serial,
        firmware,
        secretHash: digest(secret),
        status: 'online',
        lastSeenAt: timestamp(context),
        heartbeatDueAt: timestamp(context.running, OFFLINE_AFTER_MS),
      })
      .where('id', '=', deviceId)
      .returningAll()
      .executeTakeFirstOrThrow()
  }
  const attempt = () => context.db.transaction().execute(claim)
  // Of two tokens claimed for one serial at once, the loser learns on its second try who has it.
  const device = await attempt().catch((error: { code?: string }) => {
    if (error.code !== UNIQUE_VIOLATION) throw error
    return attempt()
  })
  await announceDevice(context, device)
  return { deviceId: device.id, ownerId: device.ownerId, secret }
}

export async function claimWithStandIn({ pairStandIn }: Context, request: StandInRequest) {
  if (!pairStandIn) throw notFound('route')
  await pairStandIn(request).catch((error: unknown) => {
    throw error instanceof UserError ? new Refusal(409, 'stand_in_failed', error.message) : error
  })
}

export async function expirePairingTokens(context: Context) {
  const now = timestamp(context.elapsed)
  const unclaimed = context.db
    .selectFrom('pairingTokens')
    .select('deviceId')
    .where('expiresAt', '<=', now)
    .where('claimedBySerial', 'is', null)
  // The serial spares a device whose claim commits while this waits for its row.
  await context.db
    .deleteFrom('devices')
    .where('id', 'in', unclaimed)
    .where('serial', 'is', null)
    .execute()
  await context.db.deleteFrom('pairingTokens').where('expiresAt', '<=', now).execute()
}

async function chosenLocale({ db }: Context, userId: string) {
  const user = await db
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirst()
  return user?.locale
}

function invalidToken() {
  return new Refusal(403, 'token_invalid', 'The pairing token is wrong, used or expired', 'token')
}

function boundElsewhere() {
  return new Refusal(409, 'bound_elsewhere', 'Device is bound to another account', 'serial')
}

function alreadyPaired() {
  const message = 'Device is already paired to this account. Remove it there to pair it again.'
  return new Refusal(409, 'already_paired', message, 'serial')
}
