import type { Emitter, TalkStatus } from '@homecam/protocol'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { FRAME_MS, isAudible } from './g711'
import type { VoiceOutput } from './output'
import { VoiceBuffer } from './voice-buffer'

/** The output's own delay, and the room's echo. */
const ECHO_MS = 400
const MAX_CATCH_UP_MS = 200

/** One phone's connection, as a talk sees it. */
export interface Caller {
  readonly sessionId: string
  /** RTP packets of µ-law. */
  readonly voice: Emitter<Buffer>
  /** Fires at any sign of life. */
  readonly heard: Emitter
  tell(id: string, status: TalkStatus): void
}

/** One voice on its way out, over however many connections. */
export class Talk {
  private ending = new AbortController()
  private buffer = new VoiceBuffer()
  private detach: (() => void)[] = []
  private silence: NodeJS.Timeout
  private pacer?: NodeJS.Timeout

  constructor(
    readonly id: string,
    public caller: Caller,
    readonly channel: Channel,
    goneAfterMs: number
  ) {
    this.silence = setTimeout(() => this.end('dropped'), goneAfterMs)
    this.listenTo(caller)
  }

  get signal() {
    return this.ending.signal
  }

  listenTo(caller: Caller) {
    for (const stop of this.detach) stop()
    this.caller = caller
    this.buffer = new VoiceBuffer()
    this.detach = [caller.voice.on(this.buffer.add), caller.heard.on(() => this.silence.refresh())]
    this.silence.refresh()
    if (this.pacer) caller.tell(this.id, 'on')
  }

  playOn(output: VoiceOutput) {
    const ducker = this.channel.ducker()
    this.signal.addEventListener('abort', () => ducker.release())
    let dueAt = cameraNow()
    const tick = () => {
      const now = cameraNow()
      if (now - dueAt > MAX_CATCH_UP_MS) dueAt = now
      const frame = this.buffer.next()
      if (isAudible(frame)) ducker.lowerUntil(now + ECHO_MS)
      output.play(frame)
      dueAt += FRAME_MS
      this.pacer = setTimeout(tick, Math.max(dueAt - now, 0))
    }
    tick()
    this.caller.tell(this.id, 'on')
  }

  end(status?: TalkStatus) {
    if (this.signal.aborted) return
    clearTimeout(this.silence)
    clearTimeout(this.pacer)
    for (const stop of this.detach) stop()
    this.ending.abort()
    if (status) this.caller.tell(this.id, status)
  }
}
