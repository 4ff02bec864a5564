import type { Trigger } from '../events/sender'
import type { Channel } from '../media/channel'
import { EventRecorder } from './event-recorder'
import { CLOUD_LIMITS, type CloudLimits } from './limits'
import { UploadQueue, type UploadQueueOptions } from './upload-queue'
import { createUploader, type UploaderOptions } from './uploader'

export interface CloudOptions
  extends Omit<UploadQueueOptions, 'limits'>, Pick<UploaderOptions, 'call'> {
  channels: Channel[]
  isPlanOn(): boolean
  limits?: Partial<CloudLimits>
}

/** Records each detection and ring, and gets the clips to the server. */
export async function startCloud(options: CloudOptions) {
  const { channels, dir, isPlanOn, call, log } = options
  const limits = { ...CLOUD_LIMITS, ...options.limits }
  const queue = await UploadQueue.open({ dir, limits, log })
  const uploader = createUploader({ queue, call, limits, log })
  const recorders = new Map<number, EventRecorder>()
  const flush = () => void uploader.flush()
  const timer = setInterval(tick, limits.tickMs)
  const mayRecord = () => isPlanOn() && !queue.diskIsFull
  let closed = false
  queue.arrivals.on(flush)
  flush()

  function record(trigger: Trigger) {
    if (closed || !mayRecord()) return
    const recorder = recorders.get(trigger.channel)
    if (recorder && !recorder.isOver) return recorder.prolong(trigger)
    const channel = channels[trigger.channel]!
    const hasPicture = (channel.original.latest?.at ?? -Infinity) > trigger.at - limits.leadMs
    if (hasPicture)
      recorders.set(trigger.channel, new EventRecorder(channel, trigger, queue, limits))
  }

  function tick() {
    void queue.checkDisk()
    for (const [channel, recorder] of recorders) {
      if (mayRecord()) recorder.tick()
      else recorder.stop()
      if (recorder.isOver) recorders.delete(channel)
    }
  }

  async function close() {
    closed = true
    clearInterval(timer)
    uploader.stop()
    for (const recorder of recorders.values()) recorder.stop()
    await queue.settle()
  }

  return { record, flush, close }
}
