import type { Address, Login } from '../../address'
import { words } from '../../media/ffmpeg'
import { SourceError, type FeedSink } from '../feed'
import { CONVERT_VIDEO, COPY_VIDEO, readWithFfmpeg } from '../ffmpeg-feed'
import { RtspConnection } from './connection'
import { check, describe, keepAlive, play, setUp } from './requests'
import { describeTracks, type Track } from './tracks'

/**
 * Common formats are read here, because ffmpeg ignores RTP's end-of-frame mark and so holds each
 * frame until the next one comes. Every other format, and a camera without TCP, goes to ffmpeg.
 */
export async function readRtsp(address: Address, sink: FeedSink, signal: AbortSignal) {
  if (signal.aborted) return
  const connection = new RtspConnection(address)
  signal.addEventListener('abort', () => connection.close())
  try {
    const { reply, base } = await describe(connection, address)
    const { video, sound, uri } = describeTracks(check(reply).body, base, sink)
    if (!video) throw new SourceError('not_video')
    const tracks = sound ? [video, sound] : [video]
    if (tracks.every(({ read }) => read) && (await receive(connection, tracks, uri))) return
    connection.close()
    await handToFfmpeg(withLogin(address.url, connection.login), video, sound, sink, signal)
  } finally {
    connection.close()
  }
}

/** Plays until the connection closes. Returns false at once if the camera cannot send over TCP. */
async function receive(connection: RtspConnection, tracks: Track[], uri: string) {
  const readers = new Map<number, Track['read']>()
  for (const [index, track] of tracks.entries()) {
    const transport = await setUp(connection, track.uri, index)
    if (!transport) return false
    readers.set(transport.channel, track.read)
  }
  connection.onPacket = (channel, packet) => readers.get(channel)?.(packet)
  await play(connection, uri)
  await keepAlive(connection, uri)
  return true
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
