import type { z } from 'zod'
import type { Context } from '../context'
import type { DeviceRow, SessionRow } from '../database/tables'

/** Who may call a route, and what its handler learns about them. */
export interface Callers {
  anyone: undefined
  user: SessionRow
  /** The signed-in owner of the device that `:id` names. */
  owner: DeviceRow
  /** A device, by its secret. */
  device: DeviceRow
}

export interface Route<Access extends keyof Callers = keyof Callers, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  access: Access
  body?: z.ZodType<Body>
  /** The body is a JPEG instead of JSON. */
  upload?: true
  /** The body holds a secret that could be guessed, so refusals are throttled. */
  guessable?: true
  /** Replies with JSON, with a JPEG for a Buffer, or with 204 for nothing. */
  handle(context: Context, call: { caller: Callers[Access]; body: Body }): unknown
}

export function route<Access extends keyof Callers, Body>(definition: Route<Access, Body>): Route {
  return definition
}
