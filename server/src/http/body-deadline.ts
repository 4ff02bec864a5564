import type { RequestHandler } from 'express'
import { BODY_TIMEOUT_MS } from '../limits'

/** Hangs up on a body that trickles in, even that of a request that was refused. */
export const bodyDeadline: RequestHandler = (request, response, next) => {
  const timer = setTimeout(() => request.complete || request.socket.destroy(), BODY_TIMEOUT_MS)
  request.once('close', () => clearTimeout(timer))
  response.locals.bodyTimer = timer.unref()
  next()
}

/** An upload from a known caller may take as long as any request. */
export const liftBodyDeadline: RequestHandler = (_request, response, next) => {
  clearTimeout(response.locals.bodyTimer)
  next()
}
