import {
  isAboutCard,
  parseMessage,
  PICTURE_GAP_MS,
  phoneCaptureMessageSchema,
  type CaptureRefusal,
  type CaptureRequest,
  type PhoneCaptureMessage,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { FileLink } from '../live/file-link'
import type { Channel } from '../media/channel'
import type { VideoFrame } from '../media/frames'
import { Backfill, type ReadCard, type CardFrames } from './backfill'
import { CAPTURE_LIMITS, type CaptureLimits } from './limits'
import { openingFrames, Recorder } from './recorder'
import { Sender } from './sender'
import { takeSnapshot } from './stills'
import { ReelStore } from './store'

/** How long after the tapped moment a snapshot's frame may be. */
const SNAPSHOT_TOLERANCE_MS = 250

export interface CaptureServiceOptions {
  channels: Channel[]
  /** Without a card, only the buffers' last seconds can be captured. */
  readCard?: (channel: number, at: number) => ReturnType<ReadCard>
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
  const { channels, readCard, dir, log, now = cameraNow } = options
  const limits = { ...CAPTURE_LIMITS, ...options.limits }
  const store = await ReelStore.open({ dir, log, now, limits })
  const recorders = new Map<string, Recorder>()
  /** Captures whose moment is being looked for on the card. Messages about them wait. */
  const sought = new Map<string, Promise<void>>()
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
      if (isAboutCard(text)) return
      const { data: message, problem } = parseMessage(phoneCaptureMessageSchema, text)
      if (message) receive(sender, message)
      else sender.say({ type: 'error', message: problem })
    })
    return sender
  }

  function receive(sender: Sender, message: PhoneCaptureMessage): void {
    const { id } = message
    if (closed) return
    if (sought.has(id)) return void sought.get(id)!.then(() => receive(sender, message))
    recorders.get(id)?.keepAlive()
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
    const { id, kind, at } = request
    const refuse = (reason: CaptureRefusal) => sender.say({ type: 'refused', id, reason })
    if (store.find(id)) return follow(sender, request)
    if (request.accepted || store.isRemoving(id)) return refuse('gone')
    const channel = channels[request.channel]
    if (!channel) return refuse('no_picture')
    const backfill = new Backfill(channel, async (time) => readCard?.(request.channel, time))
    const from = kind === 'snapshot' ? at : at - limits.leadMs

    const begin = (fromCard?: CardFrames) => {
      sought.delete(id)
      if (closed) return
      const reason = refusalOf(request, openingFrames(channel, fromCard, from))
      if (reason) return refuse(reason)
      const making = { reel: store.create(id, kind), channel, fromCard, at, log }
      if (kind === 'snapshot') takeSnapshot(making)
      else
        recorders.set(
          id,
          new Recorder({ ...making, backfill, stopAt: request.stopAt, now, limits })
        )
      follow(sender, request)
    }
    if (!readCard || !backfill.holds(from)) return begin()
    sought.set(id, (kind === 'snapshot' ? backfill.upTo(at) : backfill.from(from)).then(begin))
  }

  function follow(sender: Sender, { id, stopAt, inBackground }: CaptureRequest) {
    recorders.get(id)?.heardFromPhone(inBackground)
    if (stopAt !== null) recorders.get(id)?.stopAt(stopAt)
    if (senders.has(sender)) sender.follow(store.find(id)!)
  }

  function refusalOf({ kind, at, stopAt }: CaptureRequest, frames: VideoFrame[]) {
    const [first, last] = [frames[0], frames.at(-1)]
    if (!first || (kind === 'snapshot' && at - last!.at > PICTURE_GAP_MS)) {
      return now() - at > PICTURE_GAP_MS ? 'too_late' : 'no_picture'
    }
    const recordedUntil = Math.min(stopAt ?? Infinity, at + limits.capMs)
    const lastWanted = kind === 'snapshot' ? at + SNAPSHOT_TOLERANCE_MS : recordedUntil
    if (first.at >= lastWanted || at - now() > limits.abandonedAfterMs) return 'too_late'
    if (!store.hasRoomFor(kind)) return 'no_room'
    if (store.countRunning(kind) >= limits.runningCaptures) return 'busy'
    return undefined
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
