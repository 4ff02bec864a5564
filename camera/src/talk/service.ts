import { UserError, type TalkRequest } from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { hasBackChannel, openBackChannel } from './back-channel'
import { openSpeaker, type Speaker } from './speaker'
import { Talk, type Caller } from './talk'

/** Long enough for a phone to replace a broken connection. */
const GONE_AFTER_MS = 4000
const ASK_AGAIN_AFTER_MS = 60_000

export interface TalkOptions {
  channels: Channel[]
  speaker: Speaker
  goneAfterMs?: number
  log: Logger
}

/** Lets one phone at a time talk through the device. */
export class TalkService {
  private latest?: Talk
  private backChannels = new Map<Channel, { askedAt: number; exists: Promise<boolean> }>()

  constructor(private options: TalkOptions) {}

  request(caller: Caller, { id, channel: index }: TalkRequest) {
    const { channels, goneAfterMs = GONE_AFTER_MS } = this.options
    const channel = channels[index]
    if (!channel) throw new UserError(`This device has no channel ${index + 1}`)
    const own = this.ownTalk(caller, id)
    if (own?.channel === channel) return own.listenTo(caller)
    own?.end()
    if (this.current) return caller.tell(id, 'busy')
    this.latest = new Talk(id, caller, channel, goneAfterMs)
    void this.run(this.latest)
  }

  /** A camera that does not answer may still have a speaker. */
  async mayHaveSpeaker(channel: Channel) {
    if (this.options.speaker()) return true
    const address = channel.rtspAddress()
    if (!address) return false
    let known = this.backChannels.get(channel)
    if (!known || cameraNow() - known.askedAt > ASK_AGAIN_AFTER_MS) {
      known = { askedAt: cameraNow(), exists: hasBackChannel(address).catch(() => true) }
      this.backChannels.set(channel, known)
    }
    return known.exists
  }

  hangUp(caller: Caller, id: string) {
    this.ownTalk(caller, id)?.end()
  }

  close() {
    this.current?.end()
  }

  private get current() {
    return this.latest?.signal.aborted ? undefined : this.latest
  }

  private ownTalk({ sessionId }: Caller, id: string) {
    const talk = this.current
    return talk?.id === id && talk.caller.sessionId === sessionId ? talk : undefined
  }

  private async run(talk: Talk) {
    const cause = await this.sound(talk).catch((error: Error) => error.message)
    if (talk.signal.aborted) return
    this.options.log.warn(`A voice could not be played: ${cause}`)
    talk.end('failed')
  }

  /** Resolves with the cause when the output has closed. */
  private async sound(talk: Talk) {
    const address = talk.channel.rtspAddress()
    const backChannel = address && (await openBackChannel(address, talk.signal))
    if (talk.signal.aborted) return
    const speaker = this.options.speaker()
    const output = backChannel ?? (speaker && openSpeaker(speaker, talk.signal))
    if (!output) return talk.end('no_speaker')
    talk.playOn(output)
    return output.ended
  }
}
