import { createHash } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { findCondaProgram } from '../../scripts/programs'
import { LOOPBACK, freePort } from './ports'
import type { Program } from './program'
import type { Rig } from './rig'

const READER = 'viewer'

export interface MediaMtxOptions {
  /** Readers need it, as the user `viewer`. Publishers need none. */
  password?: string
  /** Serves WHEP at this address. MediaMTX then listens for mDNS everywhere: use a namespace. */
  whepAt?: string
}

export type MediaMtx = Awaited<ReturnType<typeof startMediaMtx>>

/** An RTSP server over TCP, on loopback alone. */
export async function startMediaMtx(rig: Rig, { password, whepAt }: MediaMtxOptions = {}) {
  const executable = findCondaProgram('mediamtx')
  if (!executable) throw new Error('MediaMTX is missing. `npm run test:system` installs it.')
  const rtspAddress = `${LOOPBACK}:${await freePort()}`
  const webrtcHost = whepAt ?? LOOPBACK
  const webrtcAddress = `${webrtcHost}:${await freePort()}`
  const config = {
    ...{ rtmp: false, hls: false, srt: false, api: false, metrics: false, playback: false },
    rtspAddress,
    rtspTransports: ['tcp'],
    // Longer than the silences that tests inflict on a publisher.
    readTimeout: '60s',
    webrtc: whepAt !== undefined,
    webrtcAddress,
    webrtcLocalUDPAddress: `${webrtcHost}:${await freePort()}`,
    webrtcIPsFromInterfaces: false,
    webrtcAdditionalHosts: [webrtcHost],
    webrtcICEServers2: [],
    authInternalUsers: [
      { user: 'any', permissions: [{ action: 'publish' }] },
      { ...readerAccount(password), permissions: [{ action: 'read' }] },
    ],
    paths: { all_others: {} },
  }
  const configFile = path.join(rig.newFolder('mediamtx'), 'mediamtx.yml')
  writeFileSync(configFile, JSON.stringify(config))

  const program = await rig.start({
    name: 'MediaMTX',
    command: [executable, configFile],
    onStart: (started) => started.waitForStdout(whepAt ? /\[WebRTC]/ : /\[RTSP]/),
  })
  const userInfo = password ? `${READER}:${password}@` : ''
  return Object.assign(program, {
    publishUrl: (stream: string) => `rtsp://${rtspAddress}/${stream}`,
    /** The password is in it as a user would type it, with nothing escaped. */
    readUrl: (stream: string) => `rtsp://${userInfo}${rtspAddress}/${stream}`,
    whepUrl: (stream: string) => `http://${webrtcAddress}/${stream}/whep`,
    timesPublished: (stream: string) =>
      program.log.split(`is publishing to path '${stream}'`).length - 1,
  })
}

/** Publishes a file in a loop, in real time and unchanged. */
export async function publishFile(rig: Rig, server: MediaMtx, file: string, stream = 'file') {
  const input = ['-re', '-stream_loop', '-1', '-i', file, '-c', 'copy']
  const program = await rig.start({
    name: `publisher of ${stream}`,
    command: ['ffmpeg', '-v', 'error', ...input, ...rtspOutput(server, stream)],
    onStart: (started) => waitForPublisher(started, server, stream),
  })
  return Object.assign(program, { url: server.readUrl(stream) })
}

export function rtspOutput(server: MediaMtx, stream: string) {
  return ['-f', 'rtsp', '-rtsp_transport', 'tcp', server.publishUrl(stream)]
}

/** Call it as the publisher starts. */
export function waitForPublisher(publisher: Program, server: MediaMtx, stream: string) {
  const before = server.timesPublished(stream)
  return publisher.waitUntil('publishing', () => server.timesPublished(stream) > before)
}

/** MediaMTX takes a password with odd characters only as a hash. */
function readerAccount(password: string | undefined) {
  if (!password) return { user: 'any' }
  return { user: READER, pass: `sha256:${createHash('sha256').update(password).digest('base64')}` }
}
