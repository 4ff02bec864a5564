import { createCipheriv, randomBytes } from 'node:crypto'
import { Readable } from 'node:stream'
import { CLIP_CHUNK_BYTES, CLIP_KEY_BYTES, CLIP_KEY_HEADER, sealClip } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Reel } from '../capture/reel'
import { ServerRefusal, type Call } from '../device/server-call'
import type { CloudLimits } from './limits'
import type { Spool, SpooledClip } from './spool'

/** The owner's choice, and a clip that can never be taken. Any other refusal may be a slip. */
const REASONS_TO_DROP = ['plan_off', 'invalid_input', 'too_large']

export interface UploaderOptions {
  spool: Spool
  call(call: Call<void>): Promise<void>
  limits: CloudLimits
  log: Logger
}

/** Sends each clip until the server has it. The server counts an id once. */
export class Uploader {
  private isFlushing = false
  private isStopped = false
  private retry?: NodeJS.Timeout
  private failures = 0
  /** The next clip gets a turn before this one's next, so that it cannot hold up the rest. */
  private lastFailed?: SpooledClip

  constructor(private options: UploaderOptions) {}

  async flush() {
    if (this.isFlushing) return
    this.isFlushing = true
    clearTimeout(this.retry)
    for (let clip = this.next(); clip; clip = this.next()) {
      if (await this.deliver(clip)) {
        this.failures = 0
        continue
      }
      this.lastFailed = clip
      this.retryLater()
      break
    }
    this.isFlushing = false
  }

  stop() {
    this.isStopped = true
    clearTimeout(this.retry)
  }

  private next() {
    if (this.isStopped) return undefined
    const clips = [...this.options.spool.waiting]
    return clips[clips.indexOf(this.lastFailed!) + 1] ?? clips[0]
  }

  private retryLater() {
    const { firstRetryMs, longestRetryMs } = this.options.limits
    const waitMs = Math.min(firstRetryMs * 2 ** this.failures++, longestRetryMs)
    this.retry = setTimeout(() => void this.flush(), waitMs).unref()
  }

  /** Resolves to false if it is worth another try. */
  private async deliver(clip: SpooledClip) {
    try {
      await this.options.call(uploadOf(clip))
    } catch (err) {
      if (!(err instanceof ServerRefusal && REASONS_TO_DROP.includes(err.code))) return false
      this.options.log.warn({ err }, 'Dropped a cloud clip that the server refused')
    }
    await this.options.spool.remove(clip)
    return true
  }
}

/** Each attempt has a new key, so none is stored here and no nonce is used twice. */
function uploadOf({ label, reel, now }: SpooledClip): Call<void> {
  const key = randomBytes(CLIP_KEY_BYTES)
  const sealed = sealClip(bytesOf(reel), (nonce, chunk) => {
    const cipher = createCipheriv('aes-256-gcm', key, nonce)
    return Buffer.concat([cipher.update(chunk), cipher.final(), cipher.getAuthTag()])
  })
  const sentAt = new Date(now()).toISOString()
  const query = new URLSearchParams({ ...label, channel: String(label.channel), sentAt })
  return {
    method: 'POST',
    path: `/device/clips?${query}`,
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
