import { createCipheriv, randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { CLIP_CHUNK_BYTES, CLIP_KEY_BYTES, CLIP_KEY_HEADER, sealClip } from '@homecam/protocol'
import type { Logger } from 'pino'
import { ServerRefusal, type Call } from '../api/call'
import { DeliveryLoop } from '../api/delivery-loop'
import type { Reel } from '../capture/reel'
import type { CloudLimits } from './limits'
import type { UploadQueue, QueuedClip } from './upload-queue'

/** The owner's choice, and a clip that can never be taken. Any other refusal may be a slip. */
const REASONS_TO_DROP = ['plan_off', 'invalid_input', 'too_large']

export interface UploaderOptions {
  queue: UploadQueue
  call(name: 'uploadClip', call: Call<'uploadClip'>): Promise<void>
  limits: CloudLimits
  log: Logger
}

export function createUploader({ queue, call, limits, log }: UploaderOptions) {
  /** The next clip gets a turn before this one's next, so that it cannot hold up the rest. */
  let lastFailed: QueuedClip | undefined

  function next() {
    const clips = [...queue.waiting]
    return clips[clips.indexOf(lastFailed!) + 1] ?? clips[0]
  }

  async function deliver(clip: QueuedClip) {
    try {
      await call('uploadClip', uploadOf(clip))
    } catch (err) {
      if (!(err instanceof ServerRefusal && REASONS_TO_DROP.includes(err.code))) {
        lastFailed = clip
        return false
      }
      log.warn({ err }, 'Dropped a cloud clip that the server refused')
    }
    await queue.remove(clip)
    return true
  }

  const { firstRetryMs, longestRetryMs } = limits
  return new DeliveryLoop({ next, deliver, firstRetryMs, longestRetryMs })
}

/** Each attempt has a new key, so none is stored here and no nonce is used twice. */
function uploadOf({ label, reel, now }: QueuedClip): Call<'uploadClip'> {
  const key = randomBytes(CLIP_KEY_BYTES)
  const sealed = sealClip(bytesOf(reel), (nonce, chunk) => {
    const cipher = createCipheriv('aes-256-gcm', key, nonce)
    return Buffer.concat([cipher.update(chunk), cipher.final(), cipher.getAuthTag()])
  })
  return {
    query: { ...label, sentAt: new Date(now()).toISOString() },
    headers: { [CLIP_KEY_HEADER]: key.toString('base64') },
    body: Readable.from(sealed, { objectMode: false }),
  }
}

async function* bytesOf(reel: Reel) {
  for (let offset = 0; offset < reel.bytes;) {
    const piece = await reel.read(offset, Math.min(CLIP_CHUNK_BYTES, reel.bytes - offset))
    offset += piece.length
    yield piece
  }
}
