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
