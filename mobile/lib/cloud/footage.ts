import { clipListSchema, DamagedClip, type CloudClip, type Device } from '@homecam/protocol'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { FootageError, type Footage } from '@/lib/playback/footage'
import { downloadClip } from './download'

export function cloudFootage({ id }: Pick<Device, 'id'>): Footage {
  async function list(channel: number, from: number, rest: Record<string, string>) {
    const query = new URLSearchParams({ channel: String(channel), from: isoTime(from), ...rest })
    const path = `/devices/${id}/clips?${query}`
    const { items } = await request({ path, read: json(clipListSchema) }).catch(fail)
    return items
  }

  return {
    async spans(channel, { start, end }) {
      return (await list(channel, start, { to: isoTime(end) })).map(spanOf)
    },

    async piece(channel, at, signal) {
      const [clip] = await list(channel, at, { limit: '1' })
      if (!clip) throw new FootageError('gone')
      return { ...spanOf(clip), reel: reelOf(clip, signal) }
    },
  }
}

async function* reelOf({ id }: CloudClip, signal: AbortSignal) {
  try {
    yield* downloadClip(id, signal)
  } catch (error) {
    fail(error)
  }
}

function fail(error: unknown): never {
  if (error instanceof DamagedClip) throw new FootageError('damaged')
  const code = error instanceof RequestError ? error.code : undefined
  if (code === 'storage_unavailable') throw new FootageError(code)
  throw new FootageError(code === 'not_found' ? 'gone' : 'unreachable')
}

function spanOf({ startAt, endAt }: CloudClip) {
  return { start: Date.parse(startAt), end: Date.parse(endAt) }
}

function isoTime(time: number) {
  return new Date(time).toISOString()
}
