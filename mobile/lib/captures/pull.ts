import type { Chunk } from '@homecam/protocol'
import type { CameraTalk } from './camera-talk'
import type { Download } from './download'
import type { Environment } from './environment'

/** Flow control: lets the camera send one window beyond what the download has stored. */
export class Pull {
  /** How far the camera may send. Null while it has not been asked on this connection. */
  private until: number | null = null
  private movedAt = 0

  constructor(
    private env: Environment,
    private id: string,
    private talk: CameraTalk
  ) {}

  restart() {
    this.until = null
  }

  /** Asks again when bytes that the camera has do not come. */
  restartIfStalled({ place }: Download, available: number) {
    const { now, limits } = this.env
    if (!place || place.received >= available) this.movedAt = now()
    if (now() - this.movedAt > limits.retryMs) this.restart()
  }

  accept(download: Download, chunk: Chunk) {
    if (download.accept(chunk)) this.movedAt = this.env.now()
  }

  advance({ place }: Download) {
    if (!place) return
    const { id, talk } = this
    const { windowBytes } = this.env.limits
    const until = place.taken + windowBytes
    if (this.until === null) {
      this.movedAt = this.env.now()
      if (talk.send({ type: 'pull', id, from: place.received, until })) this.until = until
    } else if (until - this.until >= windowBytes / 4) {
      talk.send({ type: 'allow', id, until })
      this.until = until
    }
  }

  pause() {
    if (this.until !== null) this.talk.send({ type: 'allow', id: this.id, until: 0 })
    this.until = null
  }
}
