import { expireCodes } from './accounts/mail-codes'
import { expireSessions } from './accounts/sessions'
import { forgetOldEvents } from './alerts/event-memory'
import { deleteDiscardedClips, purgeOldClips } from './clips/deletion'
import { timestamp, type Context } from './context'
import { expirePairingTokens } from './devices/pairing'
import { markOverdueDevicesOffline } from './devices/presence'
import { expireRemovedDevices } from './devices/removal'
import { expireRings } from './rings/ending'
import { deleteDiscardedThumbnails } from './thumbnail-files'

const CHECK_INTERVAL_MS = 1000

export async function applyDeadlines(context: Context) {
  await expireRings(context)
  await markOverdueDevicesOffline(context)
  await expirePairingTokens(context)
  await expireSessions(context)
  await context.db.deleteFrom('invitations').where('expiresAt', '<=', timestamp(context)).execute()
  await expireCodes(context)
  await forgetOldEvents(context)
  await expireRemovedDevices(context)
  await deleteDiscardedThumbnails(context)
  await purgeOldClips(context)
  await deleteDiscardedClips(context)
}

/** Returns the function that stops it. */
export function watchDeadlines(context: Context) {
  let running: Promise<void> | undefined
  const timer = setInterval(() => {
    running ??= applyDeadlines(context)
      .catch((err: unknown) => context.log.error({ err }, 'Could not apply the deadlines'))
      .finally(() => (running = undefined))
  }, CHECK_INTERVAL_MS)
  return async () => {
    clearInterval(timer)
    await running
  }
}
