import { holdDataFolder } from '@homecam/camera/data-folder'
import { startServer, type Server, type ServerOptions } from '@homecam/server'
import { watchInterruption } from '../interruption'
import { createLog } from '../log'
import { keepPrivate } from '../private-folder'

export interface ServingOptions {
  port: number
  data: string
  webRoot: string
  allowOrigin?: string[]
  logLevel: string
}

export async function runServer(options: ServingOptions & Omit<ServerOptions, 'log'>) {
  const { interrupted } = watchInterruption()
  const log = createLog(options.logLevel)
  await keepPrivate(options.data, log)
  const unlock = await holdDataFolder(options.data, log)
  let server: Server | undefined
  try {
    server = await startServer({
      ...options,
      dataDir: options.data,
      allowedOrigins: options.allowOrigin,
      log,
    })
    console.log(`The server is at ${server.url}`)
    if (!options.openSignUp && !(await server.hasUsers())) {
      console.log(`Sign up there with the invitation code ${await server.invite()}`)
    }
    await interrupted
  } finally {
    await server?.close()
    await unlock()
  }
}
