import type { Request } from 'express'
import type { z } from 'zod'
import type { NamedAlert } from '../alerts/list'
import type { Context } from '../context'
import type { ClipRow, DeviceRow, SessionRow } from '../database/tables'
import type { ThrottleName } from './throttles'

/** Who may call a route, and what its handler learns about them. */
export interface Callers {
  anyone: undefined
  user: SessionRow
  /** The signed-in owner of the device that `:id` names. */
  owner: DeviceRow
  /** The signed-in owner of the alert that `:id` names. */
  alertOwner: NamedAlert
  /** The signed-in owner of the clip that `:id` names. */
  clipOwner: ClipRow
  /** A device, by its secret. */
  device: DeviceRow
}

export interface Route<
  Access extends keyof Callers = keyof Callers,
  Body = unknown,
  Query = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete'
  path: string
  access: Access
  body?: z.ZodType<Body>
  query?: z.ZodType<Query>
  /** Small JSON unless given. A `stream` is left for the handler to read from `request`. */
  format?: 'jpeg' | 'jsonWithPicture' | 'stream'
  throttle?: ThrottleName
  /** Replies with JSON, a JPEG for a Buffer, the bytes of a stream, or with 204 for nothing. */
  handle(
    context: Context,
    call: { caller: Callers[Access]; body: Body; query: Query; request: Request }
  ): unknown
}

export function route<Access extends keyof Callers, Body, Query>(
  definition: Route<Access, Body, Query>
): Route {
  return definition
}
