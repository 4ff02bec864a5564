import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { Emitter, UserError, type DeviceConfig, type DeviceType } from '@homecam/protocol'
import { startCaptureService } from '../capture/service'
import { Card } from '../card/card'
import { serveCard } from '../card/service'
import { startCloud } from '../cloud/service'
import type { Activity } from '../detection/activity'
import { startDetection } from '../detection/service'
import { startDoorbell } from '../events/doorbell'
import { Outbox } from '../events/outbox'
import { startLiveService } from '../live/service'
import type { Channel } from '../media/channel'
import { pair, type PairingOptions } from '../pairing/pair'
import { openChannels } from '../source'
import { parseSpeaker } from '../talk/speaker'
import { CONFIG_FILE, ConfigStore } from './config-store'
import { holdDataFolder } from './data-folder'
import { Identity } from './identity'
import { serverOrigin } from './server-origin'
import { standInBatteryPct } from './stand-in-battery'
import { startUplink } from './uplink'

const CAPTURES_FOLDER = 'captures'
const CARD_FOLDER = 'card'
const CLOUD_FOLDER = 'cloud'
const EVENTS_FOLDER = 'events'

export interface CameraOptions extends PairingOptions {
  type: DeviceType
  sources: string[]
  substreams?: string[]
  /** As `--speaker` takes it. */
  speaker?: string
  /** The card's folder, or false for no card. By default it is inside the data folder. */
  card?: string | false
  cardBytes?: number
  /** A folder that holds the crying model, which is otherwise downloaded. */
  modelsDir?: string
  bindAddress?: string
}

export interface Camera {
  deviceId: string
  serial: string
  /** Until then, the status that the server shows is from an earlier run. */
  hasReported(): boolean
  /** Resolves when the server no longer knows the device, which has then closed. */
  unpaired: Promise<void>
  close(): Promise<void>
}

export async function startCamera(options: CameraOptions): Promise<Camera> {
  const { type, sources, substreams, dataDir, bindAddress, log } = options
  const givenServer = options.server === undefined ? undefined : serverOrigin(options.server)
  checkSourceCount(options)
  const speaker = parseSpeaker(options.speaker)

  const teardown: (() => unknown)[] = []
  let closing: Promise<void> | undefined
  const close = () => (closing ??= unwind(teardown))

  try {
    teardown.push(await holdDataFolder(dataDir, log))
    // Sources come before pairing, so that a mistyped one does not spend the token.
    const channels = await openChannels({
      sources,
      substreams,
      isDoorbell: type === 'doorbell',
      log,
    })
    teardown.push(() => Promise.all(channels.map((channel) => channel.close())))
    const identity = await Identity.open({ dataDir, onNewOwner: () => forgetOwner(dataDir) })
    const pairing = await pair(identity, channels, { ...options, server: givenServer })
    const { serial } = identity
    const { deviceId, secret } = pairing

    const config = await ConfigStore.open(dataDir, log)
    teardown.push(() => config.close())
    const orient = ({ orientation }: DeviceConfig) => {
      for (const channel of channels) channel.orient(orientation)
    }
    orient(config.current)
    config.changes.on(orient)
    const activity = new Emitter<Activity>()
    const card = await openCard(options, pairing.ownerId, channels)
    teardown.push(() => card?.close())
    const captures = await startCaptureService({
      channels,
      recall: card?.recall.bind(card),
      dir: join(dataDir, CAPTURES_FOLDER),
      log,
    })
    teardown.push(() => captures.close())

    const outbox = await Outbox.open({ dir: join(dataDir, EVENTS_FOLDER), log })
    teardown.push(() => outbox.close())

    const hasBattery = type === 'doorbell' && /^\s*stand-in:/i.test(sources[0]!)
    const batteryPct = () => (hasBattery ? standInBatteryPct(Date.now()) : null)
    const uplink = startUplink({
      server: givenServer ?? pairing.server,
      identity: { serial, secret },
      channels,
      card,
      outbox,
      batteryPct,
      log,
    })
    teardown.push(() => uplink.stop())
    uplink.line.messages.on((message) => {
      if (message.type === 'config') config.set(message)
    })
    const live = startLiveService({
      channels,
      speaker,
      line: uplink.line,
      onFileLink(link) {
        const sender = captures.attach(link)
        serveCard({ card, link, mustGiveWay: () => sender.isSendingSnapshot, log })
      },
      bindAddress,
      log,
    })
    teardown.push(() => live.close())

    const disowned = new Promise<void>((resolve) => uplink.disowned.on(resolve))
    const cloud = await startCloud({
      channels,
      dir: join(dataDir, CLOUD_FOLDER),
      isPlanOn: () => config.current.plan.active,
      call: uplink.call,
      log,
    })
    teardown.push(() => cloud.close())
    activity.on(cloud.film)
    uplink.line.changes.on((state) => state === 'ready' && cloud.flush())

    const doorbell = type === 'doorbell' ? channels[0] : undefined
    teardown.push(
      await startDoorbell({ doorbell, events: uplink.events, onRing: cloud.film, dataDir, log })
    )

    const { events } = uplink
    const { modelsDir } = options
    teardown.push(startDetection({ channels, config, activity, events, dataDir, modelsDir, log }))

    const unpaired = disowned.then(close)
    return { deviceId, serial, hasReported: uplink.hasReported, unpaired, close }
  } catch (error) {
    await close()
    throw error
  }
}

function openCard(options: CameraOptions, ownerId: string, channels: Channel[]) {
  const { dataDir, card: dir = join(dataDir, CARD_FOLDER), cardBytes: sizeBytes, log } = options
  return dir === false ? undefined : Card.open({ dir, sizeBytes, ownerId, channels, log })
}

async function forgetOwner(dataDir: string) {
  for (const name of [CAPTURES_FOLDER, CLOUD_FOLDER, CARD_FOLDER, EVENTS_FOLDER, CONFIG_FILE]) {
    await rm(join(dataDir, name), { recursive: true, force: true })
  }
}

function checkSourceCount({ type, sources }: CameraOptions) {
  if (sources.length === 0) {
    throw new UserError(
      'Name a source with --source: an rtsp:// address, a USB camera, a video file, or stand-in:porch.'
    )
  }
  if (type !== 'recorder' && sources.length > 1) {
    throw new UserError('Only a recorder takes several sources. Add --type recorder.')
  }
}

/** Runs the steps last to first, all of them even when one fails. */
async function unwind(steps: (() => unknown)[]) {
  const step = steps.pop()
  if (!step) return
  try {
    await step()
  } finally {
    await unwind(steps)
  }
}
