import { finished } from 'node:stream'
import type { EndpointName } from '@homecam/protocol'
import type { Request, RequestHandler, Response } from 'express'
import { MemoryStore, type Options, rateLimit } from 'express-rate-limit'
import { addressSchema } from '../accounts/address'
import { Refusal } from '../base/errors'
import { rateMeter } from '../base/rate-meter'
import { type Context, timestamp } from '../context'
import {
  ALERT_PICTURE_BYTE_RATE,
  EVENT_RATE,
  GUESS_RATE_PER_ADDRESS,
  GUESS_RATE_PER_ADDRESS_AND_EMAIL,
  GUESS_RATE_PER_EMAIL,
  MAIL_RATE_PER_ADDRESS,
  MAIL_RATE_PER_EMAIL,
  MAX_UPLOADS_PER_DEVICE,
  PASSWORD_RATE,
  SIGN_UP_RATE,
  THUMBNAIL_RENEWAL_RATE,
  THUMBNAIL_STALE_AFTER_MS,
} from '../limits'
import { Occupancy } from './occupancy'
import type { Senders } from './senders'

type Throttle = Partial<Options> & { limit: number }

const WRONG_GUESSES = {
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_, { statusCode }) => statusCode !== 401 && statusCode !== 403,
} satisfies Partial<Options>

/** The narrowest count comes first, so that what it refuses uses up no wider one. */
export function endpointThrottles(
  context: Context,
  senders: Senders
): Partial<Record<EndpointName, RequestHandler[]>> {
  /** One address cannot try many passwords or codes, nor many addresses one account's. */
  const guesses = [
    ...senderThrottle(senders, PASSWORD_RATE),
    ...senderThrottle(
      senders,
      { ...GUESS_RATE_PER_ADDRESS_AND_EMAIL, ...WRONG_GUESSES },
      accountOf
    ),
    ...senderThrottle(senders, { ...GUESS_RATE_PER_ADDRESS, ...WRONG_GUESSES }),
    throttle({ ...GUESS_RATE_PER_EMAIL, ...WRONG_GUESSES, keyGenerator: accountOf }),
  ]
  return {
    signIn: guesses,
    verifyCode: guesses,
    resetPassword: guesses,
    deleteAccount: guesses,
    signUp: [...senderThrottle(senders, SIGN_UP_RATE), ...guesses],
    requestCode: [
      ...senderThrottle(senders, MAIL_RATE_PER_ADDRESS),
      throttle({ ...MAIL_RATE_PER_EMAIL, keyGenerator: accountOf }),
    ],
    sendEvent: [
      throttle({ ...EVENT_RATE, keyGenerator: (_, { locals }) => locals.caller.id }),
      pictureBudget(context),
    ],
    uploadClip: [uploadsAtOnce()],
    uploadThumbnail: [thumbnailBudget(context)],
  }
}

/** With `subjectOf`, a sender has a count of its own for each subject. */
export function senderThrottle(senders: Senders, options: Throttle, subjectOf?: typeof accountOf) {
  return (['share', 'whole'] as const).map((part) => {
    const quotaOf = (request: Request) => senders.quotasOf(request, options.limit)[part]
    return throttle({
      ...options,
      skip: (request) => !quotaOf(request),
      keyGenerator: (request, response) =>
        [quotaOf(request)!.key, subjectOf?.(request, response)].join(' '),
      limit: (request) => quotaOf(request)!.limit,
    })
  })
}

function uploadsAtOnce(): RequestHandler {
  const uploads = new Occupancy()
  return (_request, response, next) => {
    const leave = uploads.enter({ key: response.locals.caller.id, limit: MAX_UPLOADS_PER_DEVICE })
    if (!leave) {
      response.set('Retry-After', '10')
      const message = `A device sends at most ${MAX_UPLOADS_PER_DEVICE} clips at once`
      throw new Refusal(429, 'rate_limited', message)
    }
    finished(response, leave)
    next()
  }
}

/** Past its budget a device still raises alerts, but they take no room for a picture. */
function pictureBudget({ now, log }: Context): RequestHandler {
  const meters = new Map<string, ReturnType<typeof rateMeter>>()
  return ({ body }, { locals: { caller } }, next) => {
    if (typeof body?.thumbnailJpegBase64 !== 'string') return next()
    const meter = meters.get(caller.id) ?? rateMeter(now, ALERT_PICTURE_BYTE_RATE)
    meters.set(caller.id, meter)
    const bytes = Buffer.byteLength(body.thumbnailJpegBase64, 'base64')
    const left = meter(bytes)
    if (left >= 0) return next()
    if (left + bytes >= 0) log.warn(`Device ${caller.id} has sent all of a day's alert pictures`)
    delete body.thumbnailJpegBase64
    next()
  }
}

/** Storing every camera's picture every minute would hold up alerts. A refusal would be retried. */
function thumbnailBudget(context: Context): RequestHandler {
  const renewalsLeft = rateMeter(context.now, THUMBNAIL_RENEWAL_RATE)
  return (_request, response, next) => {
    const storedAt = response.locals.caller.thumbnailAt ?? ''
    const isStale = storedAt <= timestamp(context, -THUMBNAIL_STALE_AFTER_MS)
    if (renewalsLeft() >= 0 || isStale) next()
    else response.status(204).end()
  }
}

function accountOf(request: Request, { locals }: Response): string {
  return locals.caller?.userId ?? addressSchema.safeParse(request.body?.email).data ?? ''
}

/** The library ends a window by the wall clock, so setting that back would lock a caller out. */
class SteadyStore extends MemoryStore {
  override async increment(key: string) {
    const endsAt = (await this.get(key))?.resetTime?.getTime() ?? 0
    if (endsAt > Date.now() + this.windowMs) await this.resetKey(key)
    return super.increment(key)
  }
}

function throttle(options: Partial<Options>) {
  return rateLimit({
    ...options,
    store: new SteadyStore(),
    standardHeaders: true,
    legacyHeaders: false,
    validate: { singleCount: false },
    handler: (_request, _response, next) =>
      next(new Refusal(429, 'rate_limited', 'Too many tries. Wait a few minutes.')),
  })
}
