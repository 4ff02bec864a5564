import { signInSchema } from '@homecam/protocol'
import type { Request, Response } from 'express'
import { rateLimit, type Options } from 'express-rate-limit'
import {
  EVENT_RATE,
  GUESS_RATE_PER_ADDRESS,
  GUESS_RATE_PER_EMAIL,
  MAIL_RATE_PER_ADDRESS,
  MAIL_RATE_PER_EMAIL,
  REQUEST_RATE,
} from '../limits'
import { Refusal } from '../refusal'

export function requestThrottle() {
  return throttle(REQUEST_RATE)
}

export type ThrottleName = keyof ReturnType<typeof routeThrottles>

export function routeThrottles() {
  const wrongGuesses: Partial<Options> = {
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_, { statusCode }) => statusCode !== 401 && statusCode !== 403,
  }
  return {
    /** One address cannot try many passwords or codes, nor many addresses one account's. */
    guesses: [
      throttle({ ...GUESS_RATE_PER_ADDRESS, ...wrongGuesses }),
      throttle({ ...GUESS_RATE_PER_EMAIL, ...wrongGuesses, keyGenerator: accountOf }),
    ],
    mails: [
      throttle(MAIL_RATE_PER_ADDRESS),
      throttle({ ...MAIL_RATE_PER_EMAIL, keyGenerator: accountOf }),
    ],
    events: [throttle({ ...EVENT_RATE, keyGenerator: (_, { locals }) => locals.caller.id })],
  }
}

function accountOf(request: Request, { locals }: Response): string {
  return locals.caller?.userId ?? signInSchema.shape.email.safeParse(request.body?.email).data ?? ''
}

function throttle(options: Partial<Options>) {
  return rateLimit({
    ...options,
    standardHeaders: true,
    legacyHeaders: false,
    validate: { xForwardedForHeader: false, forwardedHeader: false, singleCount: false },
    handler: (_request, _response, next) =>
      next(new Refusal(429, 'rate_limited', 'Too many tries. Wait a few minutes.')),
  })
}
