import type { ConfigStore } from '../device/config-store'
import type { Channel } from '../media/channel'
import { watchChannel } from './channel-watch'
import { obtainCryingModel, type CryingModelPlaces } from './models/crying-file'
import { Models } from './models/models'
import { Reporter, type ReporterOptions } from './reporter'

export interface DetectionOptions extends ReporterOptions, CryingModelPlaces {
  channels: Channel[]
  config: Pick<ConfigStore, 'current' | 'changes'>
}

/** Runs the detections that the owner has switched on. Gives its stop. */
export function startDetection(options: DetectionOptions) {
  const { channels, config, log } = options
  const settings = () => config.current.settings
  const models = new Models((signal) => obtainCryingModel(options, signal), log)
  const reporter = new Reporter(options)
  const stops = channels.map((channel, index) =>
    watchChannel(channel, index, { settings, changes: config.changes, models, reporter })
  )
  models.failures.on((types) => {
    for (const channel of channels) channel.reportFailedDetections(types)
  })
  models.follow(settings())
  const unsubscribe = config.changes.on(() => models.follow(settings()))

  return async () => {
    unsubscribe()
    models.close()
    await Promise.all(stops.map((stop) => stop()))
  }
}
