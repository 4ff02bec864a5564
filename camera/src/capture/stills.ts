import type { NewRecord } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { renderJpeg, type Still, type StillOptions, type StillSource } from '../media/still'
import type { CardFrames } from './backfill'
import type { Reel } from './reel'

const POSTER_WIDTH = 320

interface StillRequest {
  reel: Reel
  channel: Channel
  /** In place of the channel's buffer. */
  fromCard?: CardFrames
  at: number
  log: Logger
}

export function takeSnapshot(request: StillRequest) {
  const { reel } = request
  const made = render(request, { posterWidth: POSTER_WIDTH })
  reel.appendLater(made.then((still) => still && recordOf('picture', still)))
  reel.appendLater(
    made.then((still) => still?.poster && { kind: 'poster', at: still.at, data: still.poster })
  )
  reel.finish('done')
}

/**
 * Frames do not wait for the poster, which goes in when it is ready. The returned function makes
 * whatever is appended next wait for it.
 */
export function addPoster(request: StillRequest) {
  const { reel } = request
  let placed = false
  const poster = render(request, { maxWidth: POSTER_WIDTH }).then(
    (still) => still && recordOf('poster', still)
  )
  const place = () => {
    if (!placed) reel.appendLater(poster)
    placed = true
  }
  void poster.then(place)
  return place
}

function render({ channel, fromCard, at, log }: StillRequest, options: StillOptions) {
  const source: StillSource = fromCard
    ? { rotation: channel.rotation, original: { from: () => fromCard.video } }
    : channel
  return renderJpeg(source, at, options).catch((err) => {
    log.warn({ err }, "A capture's picture could not be made")
    return undefined
  })
}

function recordOf(kind: 'picture' | 'poster', { at, width, height, jpeg }: Still): NewRecord {
  return { kind, at, shape: [width, height], data: jpeg }
}
