import { isDiskFull } from '@homecam/protocol/disk'
import { expireInvitations } from '../accounts/invitations'
import { expireCodes } from '../accounts/mail-codes'
import { expireSessions } from '../accounts/sessions'
import { forgetOldEvents } from '../alerts/event-memory'
import { StorageOutage } from '../base/errors'
import { purgeOldClips } from '../clips/deletion'
import { deleteDiscardedFiles } from '../clips/discarded-files'
import { logDroppedClips } from '../clips/quota'
import type { Context } from '../context'
import { expirePairingTokens } from '../devices/pairing'
import { expireRemovedDevices } from '../removal/device'
import { markOverdueDevicesOffline, restartDeadlines } from '../reports/heartbeats'
import { expireRings } from '../rings/ending'
import { followWallClock } from './redating'

const CHECK_INTERVAL_MS = 1000

/** What may take long goes apart, and so delays no alert. */
export function watchDeadlines(context: Context) {
  const jobs = [
    repeat(context, 'keep the clocks', () => keepClocks(context)),
    repeat(context, 'apply the deadlines', async (lastFailure) => {
      // No heartbeat could be noted while the database was away or its disk full.
      const wasOut = lastFailure instanceof StorageOutage || isDiskFull(lastFailure)
      if (wasOut) await restartDeadlines(context)
      await expireRows(context)
    }),
    repeat(context, 'purge old alerts and clips', () => purge(context)),
    repeat(context, 'delete discarded files', () => deleteDiscardedFiles(context)),
  ]
  return {
    async apply() {
      for (const job of jobs) await job.runNow()
    },
    stop: () => Promise.all(jobs.map((job) => job.stop())),
  }
}

async function keepClocks(context: Context) {
  await followWallClock(context)
  await context.clocks.saveIfDue(context.db)
}

async function expireRows(context: Context) {
  await expireRings(context)
  await markOverdueDevicesOffline(context)
  await expirePairingTokens(context)
  await expireSessions(context)
  await expireInvitations(context)
  await expireCodes(context)
  await forgetOldEvents(context)
}

async function purge(context: Context) {
  await expireRemovedDevices(context)
  await purgeOldClips(context)
  await logDroppedClips(context)
}

/** Logs a failure when it begins and when it ends, not every second. */
function repeat({ log }: Context, what: string, work: (lastFailure?: Error) => Promise<void>) {
  let running: Promise<void> | undefined
  let failure: Error | undefined
  async function run() {
    try {
      await work(failure)
      if (failure) log.info(`Can ${what} again`)
      failure = undefined
    } catch (err) {
      if (failure?.message !== (err as Error).message) log.error({ err }, `Could not ${what}`)
      failure = err as Error
    }
  }
  const timer = setInterval(() => {
    running ??= run().finally(() => (running = undefined))
  }, CHECK_INTERVAL_MS)
  return {
    async runNow() {
      await work()
      // The timer's run may have taken some of what was due, and not yet announced it.
      await running
    },
    async stop() {
      clearInterval(timer)
      await running
    },
  }
}
