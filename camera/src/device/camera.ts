import { join } from 'node:path'
import { parseServerAddress, UserError, type DeviceType } from '@homecam/protocol'
import { startCaptureService } from '../capture/service'
import { startLiveService } from '../live/service'
import { openChannels } from '../source'
import { lockFolder } from './data-folder'
import { loadIdentity, type IdentityOptions } from './identity'
import { standInBatteryPct } from './stand-in-battery'
import { startUplink } from './uplink'

const ADDRESS_PROBLEMS = {
  malformed:
    'The server address should look like https://cameras.example.com or http://192.168.1.10:8470',
  insecure: 'Plain HTTP is only for a server on the home network. Use its https:// address.',
}

export interface CameraOptions extends IdentityOptions {
  type: DeviceType
  sources: string[]
  substreams?: string[]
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
  const { url: server, problem } = parseServerAddress(options.server)
  if (problem) throw new UserError(ADDRESS_PROBLEMS[problem])
  checkSourceCount(options)

  const teardown: (() => unknown)[] = []
  let closing: Promise<void> | undefined
  const close = () => (closing ??= unwind(teardown))

  try {
    teardown.push(await lockFolder(dataDir, log))
    // Sources come before pairing, so that a mistyped one does not spend the token.
    const channels = await openChannels({ sources, substreams, log })
    teardown.push(() => Promise.all(channels.map((channel) => channel.close())))
    const identity = await loadIdentity({ ...options, server })
    const captures = await startCaptureService({ channels, dir: join(dataDir, 'captures'), log })
    teardown.push(() => captures.close())

    const hasBattery = type === 'doorbell' && /^\s*stand-in:/i.test(sources[0]!)
    const batteryPct = () => (hasBattery ? standInBatteryPct(Date.now()) : null)
    const uplink = startUplink({ server, identity, channels, batteryPct, log })
    teardown.push(() => uplink.stop())
    const live = startLiveService({
      channels,
      line: uplink.line,
      onFileLink: (link) => captures.attach(link),
      bindAddress,
      log,
    })
    teardown.push(() => live.close())

    const unpaired = new Promise<void>((resolve) => uplink.disowned.on(resolve)).then(close)
    const { deviceId, serial } = identity
    return { deviceId, serial, hasReported: uplink.hasReported, unpaired, close }
  } catch (error) {
    await close()
    throw error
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
