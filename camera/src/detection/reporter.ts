import {
  isWithinSchedule,
  type DetectionType,
  type DeviceConfig,
  type Emitter,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import type { TrueClock } from '../clock'
import type { EventSender } from '../events/sender'

/** A detection within the toggles and the schedule, whatever the cooldown and the alert switch. */
export interface Activity {
  channel: number
  type: DetectionType
  /** On the camera's clock. */
  at: number
}

const ACTIVITY_GAP_MS = 400
/** Holds with no cooldown too, or one visitor would raise several alerts a second. */
const MIN_EVENT_GAP_MS = 3000

export interface ReporterOptions {
  config: { current: DeviceConfig }
  clock: Pick<TrueClock, 'timeOf'>
  activity: Emitter<Activity>
  events: Pick<EventSender, 'send'>
  log: Logger
}

/** Makes activity of each detection, and an event of those that the server will alert on. */
export class Reporter {
  private activeAt = new Map<string, number>()
  private sentAt = new Map<string, number>()

  constructor(private options: ReporterOptions) {}

  async report(found: Activity, thumbnail: () => Promise<Buffer>) {
    const { config, clock, activity, events, log } = this.options
    const { settings, timeZone } = config.current
    if (!settings[found.type] || !takeTurn(this.activeAt, found, ACTIVITY_GAP_MS)) return
    if (!isWithinSchedule(settings.schedule, timeZone, clock.timeOf(found.at))) return
    activity.emit(found)

    const gapMs = Math.max(settings.cooldownSec * 1000, MIN_EVENT_GAP_MS)
    if (!settings.alertsEnabled || !takeTurn(this.sentAt, found, gapMs)) return
    const picture = await thumbnail().catch((err: unknown) => {
      log.debug({ err }, 'An event goes without a picture')
      return undefined
    })
    await events.send({ ...found, picture })
  }
}

function takeTurn(lastAt: Map<string, number>, { channel, type, at }: Activity, gapMs: number) {
  const key = `${channel} ${type}`
  if (at - (lastAt.get(key) ?? -Infinity) < gapMs) return false
  lastAt.set(key, at)
  return true
}
