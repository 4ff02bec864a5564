import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { isIPv6 } from 'node:net'
import { deviceTypeSchema, startCamera } from '@homecam/camera'
import { UserError } from '@homecam/camera/user-error'
import { watchInterruption } from '../interruption'
import { createLog } from '../log'

interface CameraCommandOptions {
  server: string
  source?: string[]
  substream?: string[]
  type: string
  data: string
  pair?: string
  bindAddress?: string
  logLevel: string
}

export async function runCamera(options: CameraCommandOptions) {
  const { signal, interrupted } = watchInterruption()
  if (options.bindAddress) await checkBindable(options.bindAddress)
  const camera = await startCamera({
    server: options.server,
    type: parseType(options.type),
    sources: options.source ?? [],
    substreams: options.substream,
    dataDir: options.data,
    pairingToken: options.pair,
    bindAddress: options.bindAddress,
    log: createLog(options.logLevel),
  })
  console.log(`Device ${camera.serial} is running`)
  await Promise.race([interrupted, camera.unpaired])
  await camera.close()
  if (signal.aborted) return
  throw new UserError(
    'The server does not know this device, or it was removed. Pair it again with --pair.'
  )
}

function parseType(text: string) {
  const { data: type } = deviceTypeSchema.safeParse(text.trim().toLowerCase().replace('-', '_'))
  if (!type) throw new UserError(`--type is one of ${deviceTypeSchema.options.join(', ')}.`)
  return type
}

/** Otherwise the device would look healthy, and fail only when someone watches. */
async function checkBindable(address: string) {
  const socket = createSocket(isIPv6(address) ? 'udp6' : 'udp4')
  try {
    await once(socket.bind(0, address), 'listening')
  } catch {
    throw new UserError(`--bind-address ${address} is not an address of this computer.`)
  } finally {
    socket.close()
  }
}
