import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import {
  DEFAULT_PLAN,
  DEFAULT_SETTINGS,
  deviceConfigSchema,
  Emitter,
  UPRIGHT,
  type DeviceConfig,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { readJsonFile, writeJsonFile } from '../disk/data-folder'
import { RetryingWriter } from '../disk/retrying-writer'

export const CONFIG_FILE = 'config.json'
const DEFAULT_CONFIG = {
  settings: DEFAULT_SETTINGS,
  orientation: UPRIGHT,
  timeZone: 'UTC',
  plan: DEFAULT_PLAN,
}

/** The owner's choices as the server last sent them, so that they hold while it is away. */
export class ConfigStore {
  readonly changes = new Emitter<DeviceConfig>()

  private constructor(
    private path: string,
    private config: DeviceConfig,
    private writer: RetryingWriter
  ) {}

  static async open(dataDir: string, log: Logger) {
    const path = join(dataDir, CONFIG_FILE)
    const kept = await readJsonFile(path, deviceConfigSchema).catch(() => {
      log.warn(`${path} cannot be read. The server will send the settings again.`)
    })
    const writer = new RetryingWriter('Could not save the settings', log)
    return new ConfigStore(path, kept ?? DEFAULT_CONFIG, writer)
  }

  get current() {
    return this.config
  }

  set({ settings, orientation, timeZone, plan }: DeviceConfig) {
    const config = { settings, orientation, timeZone, plan }
    if (isDeepStrictEqual(config, this.config)) return
    this.config = config
    void this.writer.save(this.path, () => writeJsonFile(this.path, this.config))
    this.changes.emit(config)
  }

  close() {
    return this.writer.close()
  }
}
