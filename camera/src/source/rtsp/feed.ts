import type { SourceFault } from '@homecam/protocol'
import { words } from '../../media/ffmpeg'
import type { Address, Login } from '../address'
import { SourceError, type FeedSink } from '../feed'
import { CONVERT_VIDEO, COPY_VIDEO, readWithFfmpeg } from '../ffmpeg-feed'
import { RtspConnection, type Reply } from './connection'
import { describeTracks, type Track } from './tracks'

const UNSUPPORTED_TRANSPORT = 461
const DEFAULT_SESSION_SECONDS = 60
const FAULTS: Record<number, SourceFault> = {
  400: 'wrong_path',
  401: 'wrong_password',
  403: 'wrong_password',
  404: 'wrong_path',
  451: 'wrong_path',
  454: 'wrong_path',
}

/**
 * Common formats are read here, because ffmpeg ignores RTP's end-of-frame mark and so holds each
 * frame until the next one comes. Every other format, and a camera without TCP, goes to ffmpeg.
 */
export async function readRtsp(address: Address, sink: FeedSink, signal: AbortSignal) {
  if (signal.aborted) return
  const connection = new RtspConnection(address)
  signal.addEventListener('abort', () => connection.close())
  try {
    const { href } = address.url
    const reply = check(await connection.request('DESCRIBE', href, ['Accept: application/sdp']))
    const base = reply.headers('content-base')[0] ?? reply.headers('content-location')[0] ?? href
    const { video, sound, uri } = describeTracks(reply.body, base, sink)
    if (!video) throw new SourceError('not_video')
    const tracks = sound ? [video, sound] : [video]
    if (tracks.every(({ read }) => read) && (await play(connection, tracks, uri))) return
    connection.close()
    await handToFfmpeg(withLogin(address.url, connection.login), video, sound, sink, signal)
  } finally {
    connection.close()
  }
}

/** Plays until the connection closes. Returns false at once if the camera cannot send over TCP. */
async function play(connection: RtspConnection, tracks: Track[], uri: string) {
  const readers = new Map<number, Track['read']>()
  let sessionSeconds = DEFAULT_SESSION_SECONDS
  for (const [index, track] of tracks.entries()) {
    const wanted = `Transport: RTP/AVP/TCP;unicast;interleaved=${2 * index}-${2 * index + 1}`
    const reply = await connection.request('SETUP', track.uri, [wanted])
    if (reply.status === UNSUPPORTED_TRANSPORT) return false
    const [session = ''] = check(reply).headers('session')
    connection.session ??= session.split(';')[0]!.trim()
    sessionSeconds = Number(/timeout=(\d+)/.exec(session)?.[1]) || sessionSeconds
    const channel = /interleaved=(\d+)/.exec(reply.headers('transport').join())?.[1]
    readers.set(Number(channel ?? 2 * index), track.read)
  }
  connection.onPacket = (channel, packet) => readers.get(channel)?.(packet)
  check(await connection.request('PLAY', uri, ['Range: npt=0.000-']))

  const keepAliveMs = Math.min(sessionSeconds, DEFAULT_SESSION_SECONDS) * 400
  const keepAlive = setInterval(() => void renewSession(connection, uri), keepAliveMs)
  await connection.closed
  clearInterval(keepAlive)
  return true
}

/** Some cameras count only the first of these as a sign of life, and some refuse it. */
async function renewSession(connection: RtspConnection, uri: string) {
  try {
    const { status } = await connection.request('GET_PARAMETER', uri)
    if (status >= 300) await connection.request('OPTIONS', uri)
  } catch {
    // The connection has closed, which `play` is waiting for.
  }
}

function check(reply: Reply) {
  if (reply.status < 300) return reply
  throw new SourceError(FAULTS[reply.status] ?? 'failed', `RTSP status ${reply.status}`)
}

function withLogin(url: URL, login?: Login) {
  if (!login) return url.href
  const userinfo = [login.user, login.password].map(encodeURIComponent).join(':')
  return url.href.replace('//', () => `//${userinfo}@`)
}

async function handToFfmpeg(
  url: string,
  video: Track,
  sound: Track | undefined,
  sink: FeedSink,
  signal: AbortSignal
) {
  // The address goes through a pipe, as a one-entry playlist, to stay out of the process list.
  const playlist = [
    'ffconcat version 1.0',
    `file '${url.replaceAll("'", "'\\''")}'`,
    'option rtsp_flags prefer_tcp',
    'option timeout 3000000',
    'option analyzeduration 500000',
  ]
  const errors = await readWithFfmpeg(
    {
      input: words(`-protocol_whitelist pipe,fd,rtsp,rtsps,rtp,tcp,udp,tls -f concat -safe 0
        -auto_convert 0 -analyzeduration 500000 -thread_type slice -i pipe:0`),
      video: { stream: '0:v:0', options: video.codec === 'H264' ? COPY_VIDEO : CONVERT_VIDEO },
      soundStream: sound && '0:a:0',
      supply: (ffmpeg) => ffmpeg.pipe(0).end(`${playlist.join('\n')}\n`),
    },
    sink,
    signal
  )
  // ffmpeg's own words may quote the password.
  if (errors) throw new SourceError('failed', 'ffmpeg gave up on its stream')
}
