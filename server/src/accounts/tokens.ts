import { createHmac, timingSafeEqual } from 'node:crypto'
import { errors, jwtVerify, SignJWT } from 'jose'
import type { Context } from '../context'
import { ACCESS_TOKEN_LIFETIME_MS } from '../limits'

export function signAccessToken({ keys, elapsed }: Context, sessionId: string) {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setIssuedAt(new Date(elapsed.now()))
    .setExpirationTime(new Date(elapsed.now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessTokens)
}

/** Resolves to the session's id. A restore takes the clock back, to before later tokens. */
export async function readAccessToken({ keys, elapsed }: Context, token: string) {
  try {
    const options = {
      algorithms: ['HS256'],
      currentDate: new Date(elapsed.now()),
      maxTokenAge: ACCESS_TOKEN_LIFETIME_MS / 1000,
    }
    return (await jwtVerify(token, keys.accessTokens, options)).payload.sub
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
    throw error
  }
}

/** Signed rather than stored, so that every old token is recognised without a growing table. */
export function signRefreshToken({ keys }: Context, sessionId: string, generation: number) {
  const claim = `${sessionId}.${generation}`
  return `${claim}.${createHmac('sha256', keys.refreshTokens).update(claim).digest('base64url')}`
}

/** With `form`, the token has to be what that makes of a whole one. */
export function readRefreshToken(context: Context, token: string, form = (whole: string) => whole) {
  const [sessionId = '', generationText] = token.split('.')
  const generation = Number(generationText)
  const given = Buffer.from(token)
  const expected = Buffer.from(form(signRefreshToken(context, sessionId, generation)))
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined
  return { sessionId, generation }
}
