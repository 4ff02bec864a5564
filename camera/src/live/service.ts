import type { DeviceToServer, ServerLine, ServerToDevice, Signal } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { TalkService } from '../talk/service'
import type { Speaker } from '../talk/speaker'
import type { FileLink } from './file-link'
import { Viewer } from './viewer'

const MAX_VIEWERS = 32

export interface LiveServiceOptions {
  channels: Channel[]
  speaker: Speaker
  line: Pick<ServerLine<ServerToDevice, DeviceToServer>, 'messages' | 'send' | 'check'>
  onFileLink: (link: FileLink) => void
  bindAddress?: string
  log: Logger
}

type SignalMessage = Extract<ServerToDevice, { type: 'signal' }>

/** Answers the offers that the server passes on. A connection then needs the server no more. */
export function startLiveService({ line, log, speaker, ...shared }: LiveServiceOptions) {
  const viewers = new Map<string, Viewer>()
  const talk = new TalkService({ channels: shared.channels, speaker, log })

  const unsubscribe = line.messages.on((message) => {
    if (message.type === 'signal') pass(message)
    if (message.type !== 'revoked') return
    for (const viewer of viewers.values()) {
      if (message.sessionIds.includes(viewer.sessionId)) viewer.close()
    }
  })

  function pass(message: SignalMessage) {
    const { peerId, sessionId, signal } = message
    let viewer = viewers.get(peerId)
    if (viewer && viewer.sessionId !== sessionId) return
    try {
      if (signal.kind === 'offer') viewer ??= admit(message)
      viewer?.signal(signal)
    } catch (error) {
      // One unusable candidate leaves the others to try.
      if (signal.kind === 'candidate') return
      log.warn(`A viewer was refused: ${(error as Error).message}`)
      viewer?.close()
      reply(peerId, { kind: 'bye' })
    }
  }

  function admit({ peerId, sessionId, iceServers = [] }: SignalMessage) {
    if (viewers.size >= MAX_VIEWERS) [...viewers.values()].find((each) => !each.isOpen)?.close()
    if (viewers.size >= MAX_VIEWERS) throw new Error(`${MAX_VIEWERS} are connected already`)
    const signal = (outgoing: Signal) => reply(peerId, outgoing)
    const viewer = new Viewer({ ...shared, talk, sessionId, iceServers, signal })
    viewers.set(peerId, viewer)
    viewer.closed.on(() => viewers.delete(peerId))
    viewer.quiet.on(() => line.check())
    return viewer
  }

  function reply(peerId: string, signal: Signal) {
    line.send({ type: 'signal', peerId, signal })
  }

  return {
    close() {
      unsubscribe()
      talk.close()
      for (const viewer of viewers.values()) viewer.close()
    },
  }
}
