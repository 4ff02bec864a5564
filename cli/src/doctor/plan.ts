import { existsSync } from 'node:fs'
import { isIPv6 } from 'node:net'
import { join } from 'node:path'
import { isHomeNetworkHost } from '@homecam/camera'
import { pairedServer } from '@homecam/camera/probe'
import { findRelay } from '@homecam/server/relay-probe'
import { createLog } from '../log'
import { defaultDataDir } from '../options/common'
import { checkFfmpeg } from './ffmpeg'
import { asFailure, skip, warn, type Finding } from './finding'
import { checkRelay } from './relay'
import { checkListening, checkServer } from './server'
import { checkSource } from './source'

const LOOPBACK_FOR: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' }

export interface DoctorOptions {
  source?: string[]
  substream?: string[]
  server?: string
  data?: string
  host: string
  port: number
  tlsCert?: string
  publicUrl?: string
  publicAddress?: string
  relayHost?: string
  relayPort?: number
  relaySecretFile?: string
}

export interface Check {
  title: string
  run(): Promise<Finding[]>
}

/** What there is to check, by the settings and by the folders that server and camera have left. */
export function planChecks(options: DoctorOptions): Check[] {
  const { source: sources = [], substream = [], data } = options
  const cameraDir = data ?? defaultDataDir('camera')
  const serverDir = data ?? defaultDataDir('server')
  const runsServer = existsSync(join(serverDir, 'master.key'))
  const hasCamera = sources.length > 0 || existsSync(join(cameraDir, 'identity.json'))
  const isAboutServer = runsServer || options.server || options.publicAddress || options.relayHost

  const sourceChecks = sources.map((text, index) => ({
    title: sources.length > 1 ? `Source ${index + 1}` : 'Source',
    run: () => checkSource(text, substream[index]),
  }))
  const noSource = { title: 'Source', run: async () => [skip('None is set', 'Give --source.')] }
  return [
    { title: 'ffmpeg', run: hasCamera || !isAboutServer ? checkFfmpeg : checkUnneededFfmpeg },
    ...(sources.length > 0 ? sourceChecks : [noSource]),
    { title: 'Server', run: () => checkServers(options, cameraDir, runsServer) },
    { title: 'Relay', run: () => checkRelayOf(options, serverDir) },
  ]
}

async function checkUnneededFfmpeg() {
  const findings = await checkFfmpeg()
  return findings.map((finding) =>
    finding.verdict === 'fail'
      ? warn(`${finding.text}. Only a camera needs it.`, finding.advice)
      : finding
  )
}

async function checkServers(options: DoctorOptions, cameraDir: string, runsServer: boolean) {
  const { publicUrl, publicAddress, relayHost } = options
  const host = LOOPBACK_FOR[options.host] ?? options.host
  const listening = runsServer ? await checkListening(host, options.port) : undefined
  // Any other own server is asked by its public address, which its certificate is for.
  const isPlainAtHome = listening?.verdict === 'ok' && !options.tlsCert && isHomeNetworkHost(host)
  const ownInside = isPlainAtHome && `http://${isIPv6(host) ? `[${host}]` : host}:${options.port}`
  const cameraUses = options.server ?? (await pairedServer(cameraDir))
  const addresses = new Set([ownInside, cameraUses, publicUrl])
  const ownOutside = runsServer && publicUrl !== cameraUses ? publicUrl : undefined
  const results = [...addresses].map(async (address) =>
    address ? checkServer(address, address === ownOutside).catch(asFailure) : []
  )
  const findings = [listening ?? [], ...(await Promise.all(results))].flat()
  if (runsServer && (publicAddress || relayHost) && !publicUrl?.startsWith('https:')) {
    const advice = 'Set up a certificate or a proxy, and give its https:// address as --public-url.'
    findings.push(warn('No HTTPS address is set, and the app needs one away from home', advice))
  }
  return findings.length > 0 ? findings : [skip('None is set', 'Give --server.')]
}

async function checkRelayOf(options: DoctorOptions, dataDir: string) {
  const relay = await findRelay({ ...options, dataDir, log: createLog('error') })
  if (relay) return checkRelay(relay)
  return [
    skip('None is set, and a phone on mobile data usually needs one', 'Give --public-address.'),
  ]
}
