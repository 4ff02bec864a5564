import type { Alert } from '@homecam/protocol'
import pRetry from 'p-retry'
import type { Context } from '../context'
import { FORWARD_RATES, FORWARD_RETRIES } from '../limits'
import { rateMeter } from '../rate-meter'
import { recipients, type Recipient } from './delivery'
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

  /** Resolves once it knows the owner's choice, without waiting for any delivery. */
  async forward(context: Context, ownerId: string, alert: Alert) {
    const owner = await recipients(context, ownerId).executeTakeFirst()
    if (!owner) return
    for (const carrier of ['email', 'ntfy'] as const) {
      if (!this.senderFor(context, owner, carrier)) continue
      this.deliver(context, owner, alert, carrier).catch((err: unknown) => {
        if (!this.stop.signal.aborted) context.log.error({ err, carrier }, 'An alert was not sent')
      })
    }
  }

  close() {
    this.stop.abort()
  }

  private async deliver(context: Context, owner: Recipient, alert: Alert, carrier: Carrier) {
    const left = this.count(context, owner.id, alert, carrier)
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
    const attempt = async () => {
      const current = await recipients(context, owner.id).executeTakeFirst()
      if (current) await this.senderFor(context, current, carrier)?.(notice)
    }
    await pRetry(attempt, {
      ...(this.options.forwardRetries ?? FORWARD_RETRIES),
      signal: AbortSignal.any([this.stop.signal]),
    })
  }

  private senderFor(
    { mailer }: Context,
    { email, byEmail, ntfyTopic }: Recipient,
    carrier: Carrier
  ) {
    const { publish, stop } = this
    if (carrier === 'email' && byEmail) {
      return ({ title, lines, link }: Notice) =>
        mailer.send({ to: email, subject: title, text: [title, ...lines, link].join('\n\n') })
    }
    if (carrier !== 'ntfy' || !ntfyTopic || !publish) return undefined
    return (notice: Notice) => publish(ntfyTopic, notice, stop.signal)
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
