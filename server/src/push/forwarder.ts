import type { Alert } from '@homecam/protocol'
import pRetry from 'p-retry'
import { rateMeter } from '../base/rate-meter'
import type { AlertForwarder, Context } from '../context'
import { FORWARD_RATES, FORWARD_RETRIES } from '../limits'
import { type Recipient, recipients } from './delivery'
import { type MailKind, sendWithinBudget } from './mail-budget'
import { type Notice, noticeOf } from './notice'
import { type NtfyOptions, openNtfy } from './ntfy'

type Carrier = keyof typeof FORWARD_RATES

export interface ForwardingOptions extends NtfyOptions {
  /** Where links in alerts lead. */
  publicUrl?: string
  smtpUrl?: string
  forwardRetries?: typeof FORWARD_RETRIES
}

export class Forwarder implements AlertForwarder {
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
    const kind = kindOf(alert)
    const left = this.count(context, owner.id, kind, carrier)
    if (left < 0) return
    const { timeZone } = await context.db
      .selectFrom('devices')
      .select('timeZone')
      .where('id', '=', alert.deviceId)
      .executeTakeFirstOrThrow()
    const serverUrl = this.options.publicUrl ?? this.ownUrl()
    const send = (isLastToday = false) => {
      const lastOf = isLastToday ? 'day' : left === 0 ? 'hour' : undefined
      const notice = noticeOf(alert, { locale: owner.locale, timeZone, serverUrl, lastOf })
      return this.keepTrying(context, owner.id, carrier, notice)
    }
    await (carrier === 'email'
      ? sendWithinBudget(context, { userId: owner.id, kind }, send)
      : send())
  }

  /** Between attempts the owner may switch it off, or delete the account. */
  private keepTrying(context: Context, ownerId: string, carrier: Carrier, notice: Notice) {
    const attempt = async () => {
      const current = await recipients(context, ownerId).executeTakeFirst()
      if (current) await this.senderFor(context, current, carrier)?.(notice)
    }
    return pRetry(attempt, {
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

  private count({ now }: Context, ownerId: string, kind: MailKind, carrier: Carrier) {
    const key = `${ownerId} ${carrier} ${kind}`
    const meter = this.meters.get(key) ?? rateMeter(now, FORWARD_RATES[carrier])
    this.meters.set(key, meter)
    return meter()
  }
}

/** Rings are counted apart, so that a busy street cannot silence the doorbell. */
function kindOf({ type }: Alert): MailKind {
  return type === 'doorbell_ring' || type === 'missed_call' ? 'rings' : 'alerts'
}
