import { once } from 'node:events'
import { createServer, type Server as HttpServer } from 'node:http'
import { isIPv6, type AddressInfo } from 'node:net'
import { UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { createInvitation } from './accounts/invitations'
import { startSession } from './accounts/sessions'
import { findUser, hasUsers } from './accounts/users'
import { localBus } from './bus/local-bus'
import type { Context } from './context'
import { applyDeadlines, watchDeadlines } from './deadlines'
import { restartDeadlines } from './devices/presence'
import { createApp, type AppOptions } from './http/app'
import { DEFAULT_CLOUD_QUOTA_GB } from './limits'
import { openMailer, type MailOptions } from './mail/open'
import { Forwarder, type ForwardingOptions } from './push/forwarder'
import { openRelay, type RelayOptions } from './relay/open'
import { serveSockets } from './sockets/sockets'
import { openStorage, type StorageOptions } from './storage'

const LOOPBACK = '127.0.0.1'
const SHUTDOWN_GRACE_MS = 2000

export interface ServerOptions
  extends AppOptions, ForwardingOptions, MailOptions, RelayOptions, StorageOptions {
  port: number
  host?: string
  openSignUp?: boolean
  /** Gigabytes of clips for each account. */
  cloudQuota?: number
  pairStandIn?: Context['pairStandIn']
  now?: () => number
  log: Logger
}

export type Server = Awaited<ReturnType<typeof startServer>>

export async function startServer(options: ServerOptions) {
  const { host = LOOPBACK, openSignUp = false, now = Date.now, pairStandIn, log } = options
  const mailer = openMailer(options, options.dataDir, log)
  const forwarder: Forwarder = new Forwarder(options, () => urlOf(http))
  const { close: closeStorage, ...storage } = await openStorage(options)
  const relay = await openRelay(options, now).catch(async (error: unknown) => {
    await closeStorage()
    throw error
  })
  const context: Context = {
    ...storage,
    cloudQuotaBytes: Math.round((options.cloudQuota ?? DEFAULT_CLOUD_QUOTA_GB) * 1e9),
    bus: localBus(),
    relay,
    mailer,
    forwarder,
    now,
    openSignUp,
    pairStandIn,
    log,
  }
  const http = createServer(createApp(context, options))
  try {
    await restartDeadlines(context)
    await listen(http, options.port, host)
  } catch (error) {
    await Promise.all([relay.close(), closeStorage()])
    throw error
  }
  const closeSockets = serveSockets(context, http, options.allowedOrigins)
  const stopDeadlines = watchDeadlines(context)

  return {
    /** Where this computer reaches it. */
    url: urlOf(http),
    port: (http.address() as AddressInfo).port,
    hasUsers: () => hasUsers(context),
    invite: () => createInvitation(context),
    /** For the program that runs the server. No route leads here. */
    async signInAs(email: string) {
      const user = await findUser(context, email)
      return user && startSession(context, user.id)
    },
    /** Runs by itself every second. Call it after moving an injected clock. */
    applyDeadlines: () => applyDeadlines(context),
    async close() {
      closeSockets()
      forwarder.close()
      await Promise.all([drain(http), stopDeadlines(), relay.close()])
      await closeStorage()
    },
  }
}

async function listen(http: HttpServer, port: number, host: string) {
  try {
    await once(http.listen(port, host), 'listening')
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'EADDRINUSE')
      throw new UserError(`Port ${port} is in use. Choose another with --port.`)
    if (code === 'EACCES')
      throw new UserError(`This user may not open port ${port}. Choose another with --port.`)
    throw new UserError(
      `Cannot listen on ${host}: it is not an address of this computer (${code}).`
    )
  }
}

/** Lets requests that are under way finish, for a short while. */
async function drain(http: HttpServer) {
  const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS)
  await once(http.close(), 'close')
  clearTimeout(deadline)
}

function urlOf(http: HttpServer) {
  const { address, port } = http.address() as AddressInfo
  return `http://${localName(address)}:${port}`
}

function localName(address: string) {
  if (address === '0.0.0.0' || address === '::') return LOOPBACK
  return isIPv6(address) ? `[${address}]` : address
}
