import { TZDate } from '@date-fns/tz'
import type { ClipQuery, CloudClip } from '@homecam/protocol'
import type { ExpressionBuilder } from 'kysely'
import type { Context } from '../context'
import type { DeviceRow, Tables } from '../database/tables'

/** The clips that overlap the range, oldest first. */
export async function listClips({ db }: Context, device: DeviceRow, asked: ClipQuery) {
  const { from, to } = asked.date ? dayIn(device.timeZone, asked.date) : asked
  let query = db
    .selectFrom('clips')
    .select(['id', 'deviceId', 'channel', 'startAt', 'endAt', 'eventType'])
    .where('deviceId', '=', device.id)
  if (asked.channel !== undefined) query = query.where('channel', '=', asked.channel)
  if (from) query = query.where('endAt', '>', new Date(from).toISOString())
  if (to) query = query.where('startAt', '<', new Date(to).toISOString())
  const rows = await query.orderBy('endAt').limit(asked.limit).execute()
  const items = rows.map((row): CloudClip => {
    const durationMs = Date.parse(row.endAt) - Date.parse(row.startAt)
    return { ...row, durationSec: Math.round(durationMs / 1000) }
  })
  return { items }
}

/** Looked up at each reading, so it does not matter whether the alert or its clip came first. */
export function coveringClipId(eb: ExpressionBuilder<Tables, 'alerts'>) {
  return eb
    .selectFrom('clips')
    .select((clip) =>
      clip
        .case()
        .when('clips.startAt', '<=', clip.ref('alerts.occurredAt'))
        .then(clip.ref('clips.id'))
        .end()
        .as('id')
    )
    .whereRef('clips.deviceId', '=', 'alerts.deviceId')
    .whereRef('clips.channel', '=', 'alerts.channel')
    .whereRef('clips.endAt', '>', 'alerts.occurredAt')
    .orderBy('clips.endAt')
    .limit(1)
    .as('clipId')
}

function dayIn(timeZone: string, date: string) {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number]
  const midnightOf = (dayOfMonth: number) =>
    new TZDate(year, month - 1, dayOfMonth, timeZone).getTime()
  return { from: midnightOf(day), to: midnightOf(day + 1) }
}
