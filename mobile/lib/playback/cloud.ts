import {
  DamagedClip,
  REQUEST_TIMEOUT_MS,
  openClip,
  type CloudClip,
  type Device,
} from '@homecam/protocol'
import { toByteArray } from 'base64-js'
import { refusalOf, request } from '@/lib/base/api/client'
import { RequestError } from '@/lib/base/api/request-error'
import { useSession } from '@/lib/base/session'
import { decrypterFor } from '@/lib/platform/cipher'
import { FootageError, type Footage } from './footage'

export function cloudFootage({ id }: Pick<Device, 'id'>): Footage {
  async function list(channel: number, from: number, rest: { to?: string; limit?: number }) {
    const query = { channel, from: isoTime(from), ...rest }
    const { items } = await request('listClips', { id, query }).catch(fail)
    return items
  }

  return {
    async spans(channel, { start, end }) {
      return (await list(channel, start, { to: isoTime(end) })).map(spanOf)
    },

    async piece(channel, at, signal) {
      const [clip] = await list(channel, at, { limit: 1 })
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

/** The clip's reel, decrypted a chunk at a time as it arrives. */
export async function* downloadClip(id: string, signal: AbortSignal) {
  const grant = await request('getClipDownload', { id })
  const decrypt = await decrypterFor(toByteArray(grant.keyMaterial))
  // Behind a proxy, the server may not know the address at which this phone reaches it.
  const { pathname, search } = new URL(grant.url)
  yield* openClip(fetchPieces(useSession.getState().server + pathname + search, signal), decrypt)
}

/** A slow link may take as long as it needs. Only silence times out. */
async function* fetchPieces(url: string, signal: AbortSignal) {
  const controller = new AbortController()
  const abort = () => controller.abort()
  const inTime = <Result>(step: Promise<Result>) => {
    const timer = setTimeout(abort, REQUEST_TIMEOUT_MS)
    return step.finally(() => clearTimeout(timer))
  }
  if (signal.aborted) abort()
  signal.addEventListener('abort', abort)
  try {
    const response = await inTime(fetch(url, { signal: controller.signal }))
    if (!response.ok) throw await inTime(refusalOf(response))
    const reader = response.body!.getReader()
    for (let read = await inTime(reader.read()); !read.done; read = await inTime(reader.read())) {
      yield read.value
    }
  } finally {
    signal.removeEventListener('abort', abort)
    abort()
  }
}
