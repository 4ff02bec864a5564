import { DEFAULT_SETTINGS, type DeviceType, type Settings } from '@homecam/protocol'
import { HOMECAM } from '../../scripts/paths'
import type { Account, Credentials } from './account'
import { LOOPBACK, freePort } from './ports'
import type { Rig } from './rig'
import { SHARED_MODELS } from './shared-media'

const NO_DETECTION = { motion: false, human: false }

export interface Launch {
  args?: string[]
  env?: Record<string, string>
  /** Goes before the command, for example `ip netns exec NAME`. */
  prefix?: string[]
  /** The data folder, if not a new one of the rig's. */
  data?: string
}

export interface CameraLaunch extends Launch {
  /** Several sources make a recorder's channels. */
  source?: string | string[]
  substream?: string
  type?: DeviceType
  name?: string
  /** Where the camera reaches the server, if not at the account's address. */
  serverUrl?: string
  /** Set to false for a source that is meant to fail. */
  waitForPicture?: boolean
  /** Off unless asked for: true for the default settings, or changes to them. */
  detection?: boolean | Partial<Settings>
  /** True for the default card. Without this or a `--card` in `args`, there is none. */
  card?: boolean
}

export type TestServer = Awaited<ReturnType<typeof startServer>>
export type TestCamera = Awaited<ReturnType<typeof startCamera>>

/** `homecam server` with open sign-up. It keeps its port and data across a restart. */
export async function startServer(rig: Rig, launch: Launch = {}) {
  const port = await freePort()
  const data = launch.data ?? rig.newFolder('server')
  const program = await rig.start({
    ...homecam(['server', '--port', String(port), '--data', data, '--open-sign-up'], launch),
    onStart: (started) => started.waitForStdout(/https?:\/\//),
  })
  return Object.assign(program, { url: `http://${LOOPBACK}:${port}`, port, data })
}

/** `homecam camera`, paired to the account and online. It keeps its data across a restart. */
export async function startCamera(rig: Rig, account: Account, launch: CameraLaunch = {}) {
  const { name = 'Camera', serverUrl = account.url, detection } = launch
  const { token, deviceId } = await account.pairingToken(launch.type)
  if (detection !== true) {
    const settings = { ...DEFAULT_SETTINGS, ...(detection || NO_DETECTION) }
    await account.call('PUT', `/devices/${deviceId}/settings`, settings)
  }
  const program = await claimWithCamera(rig, serverUrl, token, launch)
  await program.waitUntil('its first heartbeat', async () => {
    const device = await account.device(deviceId)
    if (!device || device.status === 'pairing') return false
    if (launch.waitForPicture === false) return true
    return device.channels.length > 0 && device.channels.every(({ size }) => size)
  })
  await account.rename(deviceId, name)
  return Object.assign(program, { deviceId, name })
}

/** `homecam camera` with a pairing token from elsewhere. It waits for nothing. */
export async function claimWithCamera(
  rig: Rig,
  serverUrl: string,
  token: string,
  launch: CameraLaunch = {}
) {
  const { source = 'stand-in:porch', type = 'camera' } = launch
  const data = launch.data ?? rig.newFolder('camera')
  const args = [
    ...['camera', '--server', serverUrl, '--type', type, '--data', data, '--pair', token],
    ...[source].flat().flatMap((text) => ['--source', text]),
    ...(launch.substream ? ['--substream', launch.substream] : []),
    ...(launch.card ? [] : ['--card', 'none']),
  ]
  return Object.assign(await rig.start(homecam(args, launch)), { data })
}

/** `homecam demo`, once its devices are online. */
export async function startDemo(rig: Rig, launch: Launch = {}) {
  const port = String(await freePort())
  const program = await rig.start({
    ...homecam(['demo', '--json', '--port', port, '--data', rig.newFolder('demo')], launch),
    onStart: (started) => started.waitForStdout(/\n/),
  })
  return Object.assign(program, JSON.parse(program.stdout) as Credentials)
}

export function homecam(args: string[], launch: Launch) {
  return {
    name: `homecam ${args[0]}`,
    command: [...(launch.prefix ?? []), process.execPath, HOMECAM, ...args, ...(launch.args ?? [])],
    env: {
      HOMECAM_BIND_ADDRESS: LOOPBACK,
      HOMECAM_SPEAKER: 'muted',
      HOMECAM_MODELS: SHARED_MODELS,
      ...launch.env,
    },
  }
}
