import type { Settings } from '@homecam/protocol'
import type { ConfigStore } from '../device/config-store'
import type { Channel } from '../media/channel'
import { PICTURE_SIDE } from '../media/picture'
import { SoundConverter } from '../media/sound-converter'
import { renderJpeg } from '../media/still'
import { Hearing } from './hearing'
import type { Models } from './models/models'
import type { Reporter } from './reporter'
import { Sight } from './sight'
import { encodeJpeg } from './thumbnail'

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

  const sight = new Sight({
    settings,
    models,
    isTurning: () => source.panTilt.isTurning,
    onFound: (type, picture) =>
      void reporter.report({ channel, type, at: picture.at }, () => encodeJpeg(picture)),
  })
  function followToggles() {
    const { motion, human, face } = settings()
    source.watchPictures(motion || human || face ? (picture) => void sight.see(picture) : undefined)
  }
  followToggles()
  const unsubscribe = changes.on(followToggles)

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
    unsubscribe()
    source.watchPictures(undefined)
    stopSound()
    small.release()
    await sound.stop()
  }
}
