import { parse as parseSdp } from 'sdp-transform'
import type { Address } from '../address'
import { RtpStream } from '../rtp/stream'
import { RtspConnection } from '../source/rtsp/connection'
import { describe, keepAlive, play, setUp } from '../source/rtsp/requests'
import { formatsOf, resolveControl } from '../source/rtsp/tracks'
import { FRAME_BYTES, toAlaw, VOICE_RATE } from './g711'
import { MAX_QUEUED_BYTES, type VoiceOutput } from './output'

const REQUIRE = 'Require: www.onvif.org/ver20/backchannel'
const OPEN_WITHIN_MS = 8000

/**
 * The camera's own speaker, as the ONVIF streaming specification has it, or null if it has none.
 * It takes a connection of its own, so a refusal cannot disturb the picture.
 */
export async function openBackChannel(
  address: Address,
  signal: AbortSignal
): Promise<VoiceOutput | null> {
  const connection = new RtspConnection(address, [REQUIRE])
  signal.addEventListener('abort', () => connection.close())
  const deadline = setTimeout(() => connection.close(), OPEN_WITHIN_MS)
  try {
    const { reply, base } = await describe(connection, address)
    const track = findTrack(reply.body, base)
    if (!track) {
      connection.close()
      return null
    }
    const transport = await setUp(connection, track.uri, 0)
    if (!transport) throw new Error('The back channel does not work over TCP')
    await play(connection, track.sessionUri)

    const stream = new RtpStream()
    const { payloadType } = track
    let timestamp = 0
    return {
      play(frame) {
        const payload = { prefix: [], body: track.codec === 'PCMA' ? toAlaw(frame) : frame }
        const packet = stream.write({ payloadType, timestamp, marker: timestamp === 0, payload })
        timestamp += FRAME_BYTES
        if (connection.queuedBytes <= MAX_QUEUED_BYTES) {
          connection.sendPacket(transport.channel, packet)
        }
      },
      ended: keepAlive(connection, track.sessionUri).then(() => 'The camera hung up'),
    }
  } finally {
    clearTimeout(deadline)
  }
}

/** Only asks, so it disturbs no talk. Rejects when the camera does not answer. */
export async function hasBackChannel(address: Address) {
  const connection = new RtspConnection(address, [REQUIRE])
  const deadline = setTimeout(() => connection.close(), OPEN_WITHIN_MS).unref()
  try {
    const { reply, base } = await describe(connection, address)
    return findTrack(reply.body, base) !== undefined
  } finally {
    clearTimeout(deadline)
    connection.close()
  }
}

function findTrack(sdp: string, base: string) {
  const description = parseSdp(sdp)
  const sendOnly = description.media.filter(({ direction }) => direction === 'sendonly')
  // A server that marks its picture so means the word from its own side: that is its microphone.
  if (sendOnly.some(({ type }) => type === 'video')) return undefined
  const sessionUri = resolveControl(base, description.control)
  return sendOnly
    .flatMap((media) => {
      const uri = resolveControl(base, media.control)
      return formatsOf(media).map((format) => ({ ...format, uri, sessionUri }))
    })
    .find(({ codec, rate }) => (codec === 'PCMU' || codec === 'PCMA') && rate === VOICE_RATE)
}
