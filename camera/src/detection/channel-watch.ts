import type { Settings } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { rotationOf } from '../media/rotation'
import { SoundConverter } from '../media/sound-converter'
import { renderJpeg } from '../media/still'
import { Hearing } from './hearing'
import type { Models } from './models/models'
import { PICTURE_SIDE } from './picture'
import { PictureDecoder } from './picture-decoder'
import type { Reporter } from './reporter'
import { Sight } from './sight'
import { encodeJpeg } from './thumbnail'

export interface WatchOptions {
  settings(): Settings
  models: Models
  reporter: Reporter
  log: Logger
}

/** Decodes a channel's small stream and its sound, each only while it is needed. Gives its stop. */
export function watchChannel(source: Channel, channel: number, options: WatchOptions) {
  const { settings, models, reporter, log } = options
  const small = source.video('sd')

  const sight = new Sight({
    settings,
    models,
    isTurning: () => source.panTilt.isTurning,
    onFound: (type, picture) =>
      void reporter.report({ channel, type, at: picture.at }, () => encodeJpeg(picture)),
  })
  const pictures = new PictureDecoder((picture) => void sight.see(picture), log)
  const stopPictures = small.buffer.arrivals.on((frame) => {
    const { motion, human, face } = settings()
    if (motion || human || face) pictures.write(frame, rotationOf(source, frame.format))
    else void pictures.stop()
  })

  async function currentJpeg() {
    const stream = { original: small.buffer, rotation: source.rotation }
    return (await renderJpeg(stream, Infinity, { maxWidth: PICTURE_SIDE })).jpeg
  }
  const hearing = new Hearing({
    settings,
    models,
    onCrying: (at) => void reporter.report({ channel, type: 'crying', at }, currentJpeg),
  })
  const sound = new SoundConverter('samples', ({ data, at }) => void hearing.hear(data, at))
  const stopSound = source.aac.arrivals.on((frame) => {
    if (models.isReady('crying')) sound.write(frame)
    else void sound.stop()
  })

  return async () => {
    stopPictures()
    stopSound()
    small.release()
    await Promise.all([pictures.stop(), sound.stop()])
  }
}
