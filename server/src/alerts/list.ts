import { type Alert, type alertQuerySchema, endpointPath } from '@homecam/protocol'
import { z } from 'zod'
import { forbidden, notFound, Refusal } from '../base/errors'
import { coveringClipId } from '../clips/list'
import type { Context } from '../context'
import type { AlertRow } from '../database/tables'
import { ALERT_PAGE_SIZE } from '../limits'

export type NamedAlert = AlertRow & { deviceName: string; clipId: string | null }

const cursorSchema = z.tuple([z.iso.datetime(), z.uuid()])

/** Newest first. The cursor is a place in that order, so new and deleted alerts shift no page. */
export async function listAlerts(
  context: Context,
  ownerId: string,
  { deviceId, type, unread, from, to, cursor }: z.infer<typeof alertQuerySchema>
) {
  if (deviceId) await refuseForeignDevice(context, ownerId, deviceId)
  let query = deviceId
    ? namedAlerts(context).where('deviceId', '=', deviceId)
    : namedAlerts(context).where('alerts.ownerId', '=', ownerId)
  if (type) query = query.where('alerts.type', '=', type)
  if (unread) query = query.where('read', '=', 0)
  if (from) query = query.where('occurredAt', '>=', from)
  if (to) query = query.where('occurredAt', '<', to)
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('occurredAt', 'alerts.id'), '<', tuple(...readCursor(cursor)))
    )
  }
  const rows = await query
    .orderBy('occurredAt', 'desc')
    .orderBy('alerts.id', 'desc')
    .limit(ALERT_PAGE_SIZE + 1)
    .execute()
  const items = rows.slice(0, ALERT_PAGE_SIZE).map(describeAlert)
  return { items, nextCursor: rows.length > items.length ? cursorAfter(items.at(-1)!) : undefined }
}

export async function requireOwnAlert(context: Context, ownerId: string, id: string) {
  const row = await namedAlerts(context).where('alerts.id', '=', id).executeTakeFirst()
  if (!row) throw notFound('alert')
  if (row.ownerId !== ownerId) throw forbidden('alert')
  return row
}

/** A removed device passes, since its alerts stay for a while. */
export async function refuseForeignDevice({ db }: Context, ownerId: string, id: string) {
  const row = await db
    .selectFrom('devices')
    .select('ownerId')
    .where('id', '=', id)
    .executeTakeFirst()
  if (!row) throw notFound('device')
  if (row.ownerId !== ownerId) throw forbidden('device')
}

export function namedAlerts({ db }: Context) {
  return db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.deviceId')
    .selectAll('alerts')
    .select('devices.name as deviceName')
    .select(coveringClipId)
}

export function describeAlert(row: NamedAlert): Alert {
  return {
    id: row.id,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    channel: row.channel,
    type: row.type,
    occurredAt: row.occurredAt,
    thumbnailPath: row.hasThumbnail ? thumbnailPathOf(row.id) : null,
    clipId: row.clipId,
    read: row.read === 1,
  }
}

export function thumbnailPathOf(alertId: string) {
  return endpointPath('getAlertThumbnail', { id: alertId })
}

function cursorAfter({ occurredAt, id }: Alert) {
  return Buffer.from(`${occurredAt} ${id}`).toString('base64url')
}

function readCursor(cursor: string) {
  const place = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '))
  if (place.success) return place.data
  throw new Refusal(400, 'invalid_input', 'The cursor is not a nextCursor of this list', 'cursor')
}
