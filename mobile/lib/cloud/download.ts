import { apiErrorSchema, clipDownloadSchema, openClip, REQUEST_TIMEOUT_MS } from '@homecam/protocol'
import { toByteArray } from 'base64-js'
import { request } from '@/lib/api/client'
import { json } from '@/lib/api/http'
import { RequestError } from '@/lib/api/request-error'
import { useSession } from '@/lib/auth/session'
import { decrypterFor } from './cipher'

/** The clip's reel, decrypted a chunk at a time as it arrives. */
export async function* downloadClip(id: string, signal: AbortSignal) {
  const grant = await request({ path: `/clips/${id}/download`, read: json(clipDownloadSchema) })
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
    if (!response.ok) {
      throw new RequestError(await inTime(json(apiErrorSchema)(response)), response.status)
    }
    const reader = response.body!.getReader()
    for (let read = await inTime(reader.read()); !read.done; read = await inTime(reader.read())) {
      yield read.value
    }
  } finally {
    signal.removeEventListener('abort', abort)
    abort()
  }
}
