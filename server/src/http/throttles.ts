import { signInSchema } from '@homecam/protocol'
import type { Request } from 'express'
import { rateLimit, type Options } from 'express-rate-limit'
import { GUESS_RATE_PER_ADDRESS, GUESS_RATE_PER_EMAIL, REQUEST_RATE } from '../limits'
import { Refusal } from '../refusal'

export function requestThrottle() {
  return throttle(REQUEST_RATE)
}

/** One address cannot try many passwords, nor many addresses one account's. */
export function guessThrottles() {
  const wrongGuesses: Partial<Options> = {
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_, { statusCode }) => statusCode !== 401 && statusCode !== 403,
  }
  return [
    throttle({ ...GUESS_RATE_PER_ADDRESS, ...wrongGuesses }),
    throttle({ ...GUESS_RATE_PER_EMAIL, ...wrongGuesses, keyGenerator: emailOf }),
  ]
}

function emailOf(request: Request) {
  return signInSchema.shape.email.safeParse(request.body?.email).data ?? ''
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
