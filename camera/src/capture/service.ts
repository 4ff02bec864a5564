import {
  isAboutCard,
  parseMessage,
  phoneCaptureMessageSchema,
  type CaptureRequest,
  type PhoneCaptureMessage,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { FileLink } from '../live/file-link'
import type { Channel } from '../media/channel'
import { CAPTURE_LIMITS, type CaptureLimits } from './limits'
import { Recorder } from './recorder'
import { Sender } from './sender'
import { takeSnapshot } from './stills'
import { ReelStore } from './store'

/** How far from the tapped moment a snapshot's frame may be. */
const SNAPSHOT_TOLERANCE_MS = 250

export interface CaptureServiceOptions {
  channels: Channel[]
  dir: string
  log: Logger
  now?: () => number
  limits?: Partial<CaptureLimits>
}

export interface CaptureService {
  attach(link: FileLink): { readonly isSendingSnapshot: boolean }
  close(): Promise<void>
}

/** Makes snapshots and recordings, and keeps each on disk until a phone has it. */
export async function startCaptureService(options: CaptureServiceOptions): Promise<CaptureService> {
  const { channels, dir, log, now = cameraNow } = options
  const limits = { ...CAPTURE_LIMITS, ...options.limits }
  const store = await ReelStore.open({ dir, log, now, limits })
  const recorders = new Map<string, Recorder>()
  const senders = new Set<Sender>()
  const timer = setInterval(tick, limits.tickMs)
  let closed = false

  function attach(link: FileLink) {
    const sender = new Sender(link, log)
    senders.add(sender)
    link.closed.on(() => {
      senders.delete(sender)
      sender.close()
    })
    link.messages.on((text) => {
      if (closed || isAboutCard(text)) return
      const { data: message, problem } = parseMessage(phoneCaptureMessageSchema, text)
      if (message) receive(sender, message)
      else sender.say({ type: 'error', message: problem })
    })
    return sender
  }

  function receive(sender: Sender, message: PhoneCaptureMessage) {
    const { id } = message
    recorders.get(id)?.heardFromPhone()
    switch (message.type) {
      case 'capture':
        return answer(sender, message)
      case 'pull':
        return sender.pull(message)
      case 'allow':
        return sender.allow(message)
      case 'release':
        recorders.get(id)?.finish('done')
        for (const each of senders) each.forget(id)
        void store.remove(id).then(() => sender.say({ type: 'released', id }))
    }
  }

  function answer(sender: Sender, request: CaptureRequest) {
    const { id, stopAt } = request
    if (!store.find(id)) {
      const reason = refusalOf(request)
      if (reason) return sender.say({ type: 'refused', id, reason })
      begin(request)
    }
    if (stopAt !== null) recorders.get(id)?.stopAt(stopAt)
    sender.follow(store.find(id)!)
  }

  function refusalOf({ id, kind, channel, at, stopAt, accepted }: CaptureRequest) {
    if (accepted || store.isRemoving(id)) return 'gone'
    const first = channels[channel]?.original.from(at)[0]
    if (!first) return 'no_picture'
    const lastWanted = kind === 'snapshot' ? at + SNAPSHOT_TOLERANCE_MS : (stopAt ?? Infinity)
    if (first.at >= lastWanted || Math.abs(now() - at) > limits.abandonedAfterMs) return 'too_late'
    if (!store.hasRoomFor(kind)) return 'no_room'
    if (store.countRunning(kind) >= limits.runningCaptures) return 'busy'
    return undefined
  }

  function begin({ id, kind, channel: index, at, stopAt }: CaptureRequest) {
    const channel = channels[index]!
    const reel = store.create(id, kind)
    if (kind === 'snapshot') return takeSnapshot({ reel, channel, at, log })
    recorders.set(id, new Recorder({ reel, channel, at, stopAt, log, now, limits }))
  }

  function tick() {
    for (const [id, recorder] of recorders) {
      if (store.diskIsLow) recorder.finish('store_full')
      recorder.tick()
      if (recorder.finished) recorders.delete(id)
    }
    for (const sender of senders) sender.reportRunning()
    void store.maintain()
  }

  async function close() {
    closed = true
    clearInterval(timer)
    for (const recorder of recorders.values()) recorder.finish('interrupted')
    await store.settle()
    for (const sender of senders) sender.close()
  }

  return { attach, close }
}
