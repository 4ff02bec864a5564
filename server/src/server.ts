import { createInvitation } from './accounts/invitations'
import { startSession } from './accounts/sessions'
import { findUser, hasUsers } from './accounts/users'
import { localBus } from './base/bus'
import { UnderWay } from './base/concurrency'
import { openClocks, type Stopwatch } from './clocks'
import type { Context } from './context'
import { createApp } from './http/app'
import { createListener, type ListenerOptions } from './http/listener'
import { Senders } from './http/senders'
import { openStorage, type StorageOptions } from './installation/open-storage'
import { DEFAULT_CLOUD_QUOTA_GB } from './limits'
import { type MailOptions, openMailer } from './mail/open'
import { Forwarder, type ForwardingOptions } from './push/forwarder'
import { openRelay, type RelayOptions } from './relay/open'
import { restartDeadlines } from './reports/heartbeats'
import { serveSockets } from './sockets/sockets'
import { watchDeadlines } from './upkeep/deadlines'

export interface ServerOptions
  extends ForwardingOptions, ListenerOptions, MailOptions, RelayOptions, StorageOptions {
  /** The folder of the web build, served under /app. */
  webRoot?: string
  /** Sites besides the server's own whose pages may call it. */
  allowedOrigins?: string[]
  /** Addresses and ranges of reverse proxies. */
  trustProxy?: string[]
  openSignUp?: boolean
  /** Gigabytes of clips for each account. */
  cloudQuota?: number
  pairStandIn?: Context['pairStandIn']
  now?: () => number
  stopwatch?: Stopwatch
}

export type Server = Awaited<ReturnType<typeof startServer>>

export async function startServer(options: ServerOptions) {
  const { openSignUp = false, now = Date.now, pairStandIn, log } = options
  const gate = {
    senders: new Senders(options.trustProxy ?? [], log),
    origins: (options.allowedOrigins ?? []).concat(options.publicUrl ?? []),
  }
  const listener = await createListener(options, gate.senders, now)
  const mailer = openMailer(options, options.dataDir, log)
  const forwarder = new Forwarder(options, listener.url)
  const { close: closeStorage, ...storage } = await openStorage(options)
  const giveUp = async (error: unknown) => {
    await closeStorage()
    throw error
  }
  const clocks = await openClocks(storage.db, now, options.stopwatch).catch(giveUp)
  const saveClocks = () =>
    clocks.save(storage.db).catch((err: unknown) => log.warn({ err }, 'Could not save the clocks'))
  const relay = await openRelay(options, now).catch(giveUp)
  const context: Context = {
    ...storage,
    cloudQuotaBytes: Math.round((options.cloudQuota ?? DEFAULT_CLOUD_QUOTA_GB) * 1e9),
    bus: localBus(),
    relay,
    mailer,
    forwarder,
    now,
    clocks,
    running: clocks.running,
    elapsed: clocks.elapsed,
    openSignUp,
    pairStandIn,
    log,
  }
  const underWay = new UnderWay()
  listener.serve(createApp(context, gate, underWay, options.webRoot))
  try {
    await saveClocks()
    await restartDeadlines(context)
    await listener.listen()
  } catch (error) {
    await Promise.all([relay.close(), closeStorage()])
    throw error
  }
  const closeSockets = serveSockets(context, listener.http, gate)
  const deadlines = watchDeadlines(context)

  return {
    /** Where this computer reaches it. */
    url: listener.url(),
    port: listener.port(),
    hasUsers: () => hasUsers(context),
    invite: () => createInvitation(context),
    /** For the program that runs the server. No route leads here. */
    async signInAs(email: string) {
      const user = await findUser(context, email)
      return user && startSession(context, user.id)
    },
    /** Runs by itself every second. Call it after moving an injected clock. */
    applyDeadlines: deadlines.apply,
    async close() {
      closeSockets()
      forwarder.close()
      await Promise.all([listener.close(), deadlines.stop(), relay.close()])
      await underWay.settle()
      await saveClocks()
      await closeStorage()
    },
  }
}
