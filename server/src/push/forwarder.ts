import type { Alert } from '@homecam/protocol'
import pRetry from 'p-retry'
import type { Context } from '../context'
import { FORWARD_RATES, FORWARD_RETRIES } from '../limits'
import { rateMeter } from '../rate-meter'
import { recipients } from './delivery'
import { noticeOf, type Notice } from './notice'
import { openNtfy, type NtfyOptions } from './ntfy'

type Carrier = keyof typeof FORWARD_RATES

export interface ForwardingOptions extends NtfyOptions {
  /** Where links in alerts lead. */
  publicUrl?: string
  smtpUrl?: string
  forwardRetries?: typeof FORWARD_RETRIES
}

/** Sends alerts on by e-mail and ntfy, which reach an owner whose app is closed. */
export class Forwarder {
  readonly sendsMail: boolean
  readonly ntfyServer: string | null
  private publish: ReturnType<typeof openNtfy>
  private meters = new Map<string, () => number>()
  private stop = new AbortController()

  constructor(
    private options: ForwardingOptions,
    private ownUrl: () => string
  ) {
    this.sendsMail = !!options.smtpUrl
    this.ntfyServer = options.ntfyUrl ?? null
    this.publish = openNtfy(options)
  }

  /** Returns at once. */
  forward(context: Context, ownerId: string, alert: Alert) {
    for (const carrier of ['email', 'ntfy'] as const) {
      this.deliver(context, ownerId, alert, carrier).catch((err: unknown) => {
        if (!this.stop.signal.aborted) context.log.error({ err, carrier }, 'An alert was not sent')
      })
    }
  }

  close() {
    this.stop.abort()
  }

  private async deliver(context: Context, ownerId: string, alert: Alert, carrier: Carrier) {
    const owner = await this.reach(context, ownerId, carrier)
    if (!owner) return
    const left = this.count(context, ownerId, alert, carrier)
    if (left < 0) return
    const { timeZone } = await context.db
      .selectFrom('devices')
      .select('timeZone')
      .where('id', '=', alert.deviceId)
      .executeTakeFirstOrThrow()
    const serverUrl = this.options.publicUrl ?? this.ownUrl()
    const notice = noticeOf(alert, {
      locale: owner.locale,
      timeZone,
      serverUrl,
      isLast: left === 0,
    })
    // Between attempts the owner may switch it off, or delete the account.
    await pRetry(async () => (await this.reach(context, ownerId, carrier))?.send(notice), {
      ...(this.options.forwardRetries ?? FORWARD_RETRIES),
      signal: AbortSignal.any([this.stop.signal]),
    })
  }

  private async reach(context: Context, ownerId: string, carrier: Carrier) {
    const owner = await recipients(context, ownerId).executeTakeFirst()
    if (!owner) return undefined
    const { email, locale, byEmail, ntfyTopic } = owner
    const { publish, stop } = this
    if (carrier === 'email' && byEmail) {
      const send = ({ title, lines, link }: Notice) =>
        context.mailer.send({
          to: email,
          subject: title,
          text: [title, ...lines, link].join('\n\n'),
        })
      return { locale, send }
    }
    if (carrier !== 'ntfy' || !ntfyTopic || !publish) return undefined
    return { locale, send: (notice: Notice) => publish(ntfyTopic, notice, stop.signal) }
  }

  /** Calls are counted apart, so that a busy street cannot silence the doorbell. */
  private count({ now }: Context, ownerId: string, { type }: Alert, carrier: Carrier) {
    const isCall = type === 'doorbell_ring' || type === 'missed_call'
    const key = `${ownerId} ${carrier} ${isCall}`
    const meter = this.meters.get(key) ?? rateMeter(now, FORWARD_RATES[carrier])
    this.meters.set(key, meter)
    return meter()
  }
}
