import { type DeviceEvent, isClockError, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { Refusal } from '../base/errors'
import type { Context } from '../context'
import { MAX_EVENT_LEAD_MS } from '../limits'

/** A time that a device reports, on the server's clock. */
export function trueTime(
  { now }: Pick<Context, 'now'>,
  { ts, sentAt }: Pick<DeviceEvent, 'ts' | 'sentAt'>
) {
  const clockError = sentAt ? Date.parse(sentAt) - now() : 0
  // A smaller difference may be only the time that the request took.
  const time = Date.parse(ts) - (isClockError(clockError) ? clockError : 0)
  const isPossible = time >= 0 && time <= now() + (sentAt ? REQUEST_TIMEOUT_MS : MAX_EVENT_LEAD_MS)
  if (isPossible) return new Date(time).toISOString()
  // The device's clock was set while this waited, and a refusal would make it drop the footage.
  if (sentAt) return new Date(Math.max(0, Math.min(Date.parse(ts), now()))).toISOString()
  const message = "The time is before 1970 or over a day ahead. Set the device's clock."
  throw new Refusal(400, 'invalid_input', message, 'ts')
}
