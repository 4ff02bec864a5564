import { join } from 'node:path'
import { DAY_MS, Emitter, type DeviceConfig, type DeviceType } from '@homecam/protocol'
import { startCaptureService } from '../capture/service'
import { Card } from '../card/card'
import { serveCard } from '../card/service'
import { TrueClock } from '../clock'
import { startCloud } from '../cloud/service'
import type { Activity } from '../detection/reporter'
import { startDetection } from '../detection/service'
import { ConfigStore } from '../device/config-store'
import type { Pairing } from '../device/identity'
import { WAITING_FOLDERS } from '../device/waiting-footage'
import { startDoorbell } from '../events/doorbell'
import { Outbox } from '../events/outbox'
import { startLiveService } from '../live/service'
import type { Channel } from '../media/channel'
import type { parseSpeaker } from '../talk/speaker'
import { startUplink } from '../uplink/uplink'
import { admitOwner, type FootageStorage } from './ownership'

const STAND_IN_DRAIN_PCT = 60

export interface ServiceChoices {
  type: DeviceType
  sources: string[]
  cardBytes?: number
  /** As `--confirm-card-size` takes it. */
  confirmCardSize?: string
  /** A folder that holds the crying model, which is otherwise downloaded. */
  modelsDir?: string
  bindAddress?: string
}

interface ServiceOptions extends ServiceChoices, FootageStorage {
  serial: string
  pairing: Pairing
  channels: Channel[]
  speaker: ReturnType<typeof parseSpeaker>
}

/** Starts all that a device does under one pairing, and adds to `teardown` what stops it. */
export async function startServices(options: ServiceOptions, teardown: (() => unknown)[]) {
  const { type, sources, channels, speaker, serial, slot, dataDir, bindAddress, log } = options
  const { cardBytes: sizeBytes, confirmCardSize: confirmation } = options
  const { server, ownerId, secret } = options.pairing

  const config = await ConfigStore.open(dataDir, log)
  teardown.push(() => config.close())
  const orient = ({ orientation }: DeviceConfig) => {
    for (const channel of channels) channel.orient(orientation)
  }
  orient(config.current)
  config.changes.on(orient)
  const clock = new TrueClock()
  teardown.push(clock.watch())
  const activity = new Emitter<Activity>()
  const card = slot && (await Card.open({ slot, sizeBytes, confirmation, ownerId, channels, log }))
  teardown.push(() => card?.close())
  await admitOwner(ownerId, card, { dataDir, slot, log })
  const captures = await startCaptureService({
    channels,
    readCard: card?.pieceByCameraClock.bind(card),
    dir: join(dataDir, WAITING_FOLDERS.captures),
    log,
  })
  teardown.push(() => captures.close())

  const outbox = await Outbox.open({ dir: join(dataDir, WAITING_FOLDERS.events), log })
  teardown.push(() => outbox.close())

  const hasBattery = type === 'doorbell' && /^\s*stand-in:/i.test(sources[0]!)
  const batteryPct = () => (hasBattery ? standInBatteryPct(Date.now()) : null)
  const uplink = startUplink({
    server,
    identity: { serial, secret },
    channels,
    card,
    clock,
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

  const cloud = await startCloud({
    channels,
    dir: join(dataDir, WAITING_FOLDERS.cloud),
    isPlanOn: () => config.current.plan.active,
    call: uplink.call,
    log,
  })
  teardown.push(() => cloud.close())
  activity.on(cloud.record)
  uplink.line.changes.on((state) => state === 'ready' && cloud.flush())

  const doorbell = type === 'doorbell' ? channels[0] : undefined
  teardown.push(
    await startDoorbell({ doorbell, events: uplink.events, onRing: cloud.record, dataDir, log })
  )

  const { events } = uplink
  const { modelsDir } = options
  teardown.push(
    startDetection({ channels, config, clock, activity, events, dataDir, modelsDir, log })
  )

  return uplink
}

/** Drains through the day, and is full again at midnight UTC. */
function standInBatteryPct(now: number) {
  return Math.round(100 - (STAND_IN_DRAIN_PCT * (now % DAY_MS)) / DAY_MS)
}
