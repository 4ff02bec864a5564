import type { Settings } from '@homecam/protocol'
import type { ConfigStore } from '../device/config-store'
import type { Channel } from '../media/channel'
import { PICTURE_SIDE } from '../media/picture'
import { SoundConverter } from '../media/sound-converter'
import { renderJpeg } from '../media/still'
import { CryDetector } from './cry-detector'
import type { Models } from './models/models'
import type { Reporter } from './reporter'
import { encodeJpeg } from './thumbnail'
import { VideoDetector } from './video-detector'

export interface WatchOptions {
  settings(): Settings
  changes: ConfigStore['changes']
  models: Models
  reporter: Reporter
}

/** Takes a channel's pictures and its sound, each only while it is needed. Gives its stop. */
export function watchChannel(source: Channel, channel: number, options: WatchOptions) {
  const { settings, changes, models, reporter } = options
  const small = source.video('sd')

  const detector = new VideoDetector({
    settings,
    models,
    isTurning: () => source.panTilt.isTurning,
    onFound: (type, picture) =>
      void reporter.report({ channel, type, at: picture.at }, () => encodeJpeg(picture)),
  })
  function followToggles() {
    const { motion, human, face } = settings()
    source.watchPictures(
      motion || human || face ? (picture) => void detector.analyse(picture) : undefined
    )
  }
  followToggles()
  const unsubscribe = changes.on(followToggles)

  async function currentJpeg() {
    const stream = { original: small.buffer, rotation: source.rotation }
    return (await renderJpeg(stream, Infinity, { maxWidth: PICTURE_SIDE })).jpeg
  }
  const cryDetector = new CryDetector({
    settings,
    models,
    onCrying: (at) => void reporter.report({ channel, type: 'crying', at }, currentJpeg),
  })
  const sound = new SoundConverter('samples', ({ data, at }) => void cryDetector.analyse(data, at))
  const stopSound = source.aac.arrivals.on((frame) => {
    if (models.isReady('crying')) sound.write(frame)
    else void sound.stop()
  })

  return async () => {
    unsubscribe()
    source.watchPictures(undefined)
    stopSound()
    small.release()
    await sound.stop()
  }
}
