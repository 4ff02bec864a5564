import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import { isIPv6 } from 'node:net'
import { deviceTypeSchema, startCamera, type CameraOptions } from '@homecam/camera'
import { UserError } from '@homecam/camera/user-error'
import { watchInterruption } from '../interruption'
import { createLog } from '../log'
import { keepPrivate } from '../private-folder'

interface CameraCommandOptions {
  server?: string
  source?: string[]
  substream?: string[]
  type: string
  speaker: string
  models?: string
  data: string
  card?: string | false
  cardSize?: number
  confirmCardSize?: string
  pair?: string
  joinWifi?: boolean
  bindAddress?: string
  logLevel: string
}

export async function runCamera(options: CameraCommandOptions) {
  const { signal, interrupted } = watchInterruption()
  if (options.bindAddress) await checkBindable(options.bindAddress)
  const log = createLog(options.logLevel)
  await keepPrivate(options.data, log)
  const cameraOptions: CameraOptions = {
    server: options.server,
    type: parseType(options.type),
    sources: options.source ?? [],
    substreams: options.substream,
    speaker: options.speaker,
    modelsDir: options.models,
    dataDir: options.data,
    card: options.card,
    cardBytes: options.cardSize,
    confirmCardSize: options.confirmCardSize,
    pairingToken: options.pair,
    byCode: { joinsWifi: options.joinWifi ?? false, onWaiting: askForCode, signal },
    bindAddress: options.bindAddress,
    log,
  }
  for (let wasRemoved = false; !signal.aborted; wasRemoved = true) {
    if (wasRemoved) console.log('This device was removed.')
    const camera = await startCamera({ ...cameraOptions, wasRemoved }).catch((error: unknown) => {
      if (!signal.aborted) throw error
    })
    if (!camera) return
    console.log(`Device ${camera.serial} is running`)
    await Promise.race([interrupted, camera.unpaired])
    await camera.close()
  }
}

function askForCode(serial: string) {
  console.log(`Device ${serial} is waiting for a pairing code.`)
  console.log(
    'Choose Add in the app and show its QR code to the camera, or start again with --pair.'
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
