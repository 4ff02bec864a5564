import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { parsePairingCode, UserError, type WifiNetwork } from '@homecam/protocol'
import type { Logger } from 'pino'
import { ServerRefusal } from '../api/call'
import { serverOrigin } from '../api/origin'
import { cameraNow } from '../clock'
import type { Identity, Offer, Pairing } from '../device/identity'
import type { Channel } from '../media/channel'
import { openQrReader } from './qr-reader'
import { joinWifi } from './wifi'

const LOOK_EVERY_MS = 500
const REPEAT_CLAIM_AFTER_MS = 2000
const RETRY_CODE_AFTER_MS = 30_000
const REMEMBERED_CODES = 100

const CODE_PROBLEMS = {
  version: 'That pairing code is from a newer app. Update homecam on this computer.',
  damaged: 'That pairing code is damaged. Make a new one in the app.',
}

export interface CodeOptions {
  joinsWifi: boolean
  onWaiting(serial: string): void
  signal: AbortSignal
}

interface SearchOptions extends CodeOptions {
  server?: string
  dataDir: string
  log: Logger
}

/** Looks until a code pairs the device. Rejects when the signal aborts. */
export async function pairByCode(identity: Identity, channels: Channel[], options: SearchOptions) {
  const readNewPictures = await openQrReader(channels, options.log)
  const claims = new CodeClaims(identity, options)
  options.onWaiting(identity.serial)
  for (;;) {
    for (const text of await readNewPictures()) {
      const pairing = await claims.tryCode(text)
      if (pairing) return pairing
    }
    const pairing = await claims.repeatOpenClaim()
    if (pairing) return pairing
    await sleep(LOOK_EVERY_MS, undefined, { signal: options.signal })
  }
}

/** A code stays in view for many pictures, so it is tried seldom and each failure is said once. */
class CodeClaims {
  private triedAt = new Map<string, number>()
  private said = new Set<string>()
  private latestCode?: string
  private claimedAt = -Infinity
  private joined?: WifiNetwork

  constructor(
    private identity: Identity,
    private options: SearchOptions
  ) {}

  async tryCode(text: string) {
    const { code, problem } = parsePairingCode(text)
    if (problem === 'foreign') return
    if (cameraNow() - (this.triedAt.get(text) ?? -Infinity) < RETRY_CODE_AFTER_MS) return
    if (this.triedAt.size >= REMEMBERED_CODES) this.forget()
    this.latestCode = text
    const pairing = await this.reportingFailure(async () => {
      if (problem) throw new UserError(CODE_PROBLEMS[problem])
      const server = this.options.server ?? serverOrigin(code.server)
      if (code.wifi) await this.join(code.wifi)
      return this.claim({ server, token: code.token })
    })
    this.triedAt.set(text, cameraNow())
    return pairing
  }

  /** This is also the wait for the network, with the phone already put away. */
  async repeatOpenClaim() {
    const { openClaim } = this.identity
    if (!openClaim || cameraNow() - this.claimedAt < REPEAT_CLAIM_AFTER_MS) return
    return this.reportingFailure(() => this.claim(openClaim))
  }

  private async join(wifi: WifiNetwork) {
    const { joinsWifi, dataDir, signal } = this.options
    if (!joinsWifi) return this.say('Staying on this network, since --join-wifi is not given.')
    if (isDeepStrictEqual(wifi, this.joined)) return
    this.say(`Joining the Wi-Fi network ${JSON.stringify(wifi.name)}`, 'info')
    await joinWifi(wifi, dataDir, signal)
    this.joined = wifi
  }

  private claim(offer: Offer) {
    return this.identity.claim(offer, this.options.signal).finally(() => {
      this.claimedAt = cameraNow()
    })
  }

  private async reportingFailure(attempt: () => Promise<Pairing>) {
    try {
      return await attempt()
    } catch (error) {
      this.options.signal.throwIfAborted()
      if (!(error instanceof UserError)) throw error
      const isSpent = error instanceof ServerRefusal && error.code === 'token_invalid'
      const cause = isSpent ? 'That pairing code is used or expired' : error.message
      this.say(`${cause.replace(/\.$/, '')}. Still waiting.`)
      return undefined
    }
  }

  private say(line: string, level: 'info' | 'warn' = 'warn') {
    const key = `${this.latestCode} ${line}`
    if (!this.said.has(key)) this.options.log[level](line)
    this.said.add(key)
  }

  private forget() {
    this.triedAt.clear()
    this.said.clear()
  }
}
