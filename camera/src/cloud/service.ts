import type { Happening } from '../events/sender'
import type { Channel } from '../media/channel'
import { Episode } from './episode'
import { CLOUD_LIMITS, type CloudLimits } from './limits'
import { Spool, type SpoolOptions } from './spool'
import { Uploader, type UploaderOptions } from './uploader'

export interface CloudOptions extends Omit<SpoolOptions, 'limits'>, Pick<UploaderOptions, 'call'> {
  channels: Channel[]
  isPlanOn(): boolean
  limits?: Partial<CloudLimits>
}

/** Films each detection and ring, and gets the clips to the server. */
export async function startCloud(options: CloudOptions) {
  const { channels, dir, isPlanOn, call, log } = options
  const limits = { ...CLOUD_LIMITS, ...options.limits }
  const spool = await Spool.open({ dir, limits, log })
  const uploader = new Uploader({ spool, call, limits, log })
  const episodes = new Map<number, Episode>()
  const flush = () => void uploader.flush()
  const timer = setInterval(tick, limits.tickMs)
  const mayFilm = () => isPlanOn() && !spool.diskIsFull
  let closed = false
  spool.arrivals.on(flush)
  flush()

  function film(trigger: Happening) {
    if (closed || !mayFilm()) return
    const episode = episodes.get(trigger.channel)
    if (episode && !episode.isOver) return episode.prolong(trigger)
    const channel = channels[trigger.channel]!
    const hasPicture = (channel.original.latest?.at ?? -Infinity) > trigger.at - limits.leadMs
    if (hasPicture) episodes.set(trigger.channel, new Episode(channel, trigger, spool, limits))
  }

  function tick() {
    void spool.checkDisk()
    for (const [channel, episode] of episodes) {
      if (mayFilm()) episode.tick()
      else episode.stop()
      if (episode.isOver) episodes.delete(channel)
    }
  }

  async function close() {
    closed = true
    clearInterval(timer)
    uploader.stop()
    for (const episode of episodes.values()) episode.stop()
    await spool.settle()
  }

  return { film, flush, close }
}
