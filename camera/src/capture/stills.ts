import type { NewRecord } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { renderJpeg } from '../media/still'
import type { Reel } from './reel'

const POSTER_WIDTH = 320

interface StillRequest {
  reel: Reel
  channel: Channel
  at: number
  log: Logger
}

export function takeSnapshot(request: StillRequest) {
  request.reel.appendLater(renderStill('picture', request))
  request.reel.appendLater(renderStill('poster', request))
  request.reel.finish('done')
}

/**
 * Frames do not wait for the poster, which goes in when it is ready. The returned function makes
 * whatever is appended next wait for it.
 */
export function addPoster(request: StillRequest) {
  const { reel } = request
  let placed = false
  const poster = renderStill('poster', request)
  const place = () => {
    if (!placed) reel.appendLater(poster)
    placed = true
  }
  void poster.then(place)
  return place
}

async function renderStill(
  kind: 'picture' | 'poster',
  { channel, at, log }: StillRequest
): Promise<NewRecord | undefined> {
  try {
    const still = await renderJpeg(channel, at, kind === 'poster' ? { maxWidth: POSTER_WIDTH } : {})
    return { kind, at: still.at, shape: [still.width, still.height], data: still.jpeg }
  } catch (err) {
    log.warn({ err }, `A capture's ${kind} could not be made`)
    return undefined
  }
}
