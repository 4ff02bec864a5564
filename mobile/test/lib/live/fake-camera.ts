import { RTCPeerConnection } from 'react-native-webrtc'
import { serverLine } from '@/lib/base/api/server-line'

export const CAMERA_CLOCK_AHEAD_MS = 1_000_000
export const LAG_MS = 100

/** Plays the server and a camera that sends 25 frames a second, at 2 Mbit/s. */
export function fakeCamera() {
  const camera = {
    /** False while the path is down. */
    reachable: true,
    registered: true,
    flowing: true,
    undecodable: [],
    replayed: 5,
    fault: null,
    size: { width: 1280, height: 720 },
    channels: 2,
    /** Those whose source has been down all along. */
    deadChannels: [],
    turn: undefined,
    hasSpeaker: true,
    slowLink: false,
    talkStatus: 'on',
    offers: [],
    commands: [],
    request: undefined,
    get peer() {
      return RTCPeerConnection.all.at(-1)
    },
    tell: (message) => tell(message),
    stop: () => clearInterval(timer),
  }
  const tell = (message) => {
    if (camera.reachable) camera.peer.channels[0].fire('message', { data: JSON.stringify(message) })
  }

  function obey(message) {
    if (!camera.reachable) return
    if (message.type === 'ping') {
      return tell({ ...message, type: 'pong', now: performance.now() + CAMERA_CLOCK_AHEAD_MS })
    }
    camera.commands.push(message)
    if (message.type === 'offer') return tell({ type: 'answer', sdp: '' })
    if (message.type === 'hang_up') return
    if (message.type === 'talk')
      return tell({ type: 'talk_status', id: message.id, status: camera.talkStatus })
    const { channel } = message
    if (channel >= camera.channels)
      return tell({ type: 'refused', message: 'No such channel', reason: 'no_channel', channel })
    const isNew = channel !== undefined && channel !== camera.request?.channel
    camera.request = message.type === 'play' ? message : undefined
    if (!isNew || camera.deadChannels.includes(channel)) return
    const { replayed, turn } = camera
    setTimeout(() => tell({ type: 'started', channel, replayed, turn }), 1)
  }

  function answer({ peerId, signal }) {
    camera.offers.push(signal)
    if (!camera.registered) {
      return serverLine.messages.emit({ type: 'refused', peerId, reason: 'unreachable' })
    }
    camera.request = undefined
    const reply = (signal) => serverLine.messages.emit({ type: 'signal', peerId, signal })
    reply({ kind: 'candidate', candidate: 'early', mid: '0' })
    reply({ kind: 'answer', sdp: '' })
    const { channels } = camera.peer
    channels[0].addEventListener('sent', ({ text }) => obey(JSON.parse(text)))
    setTimeout(() => {
      for (const channel of channels) channel.readyState = 'open'
      channels[0].fire('open')
    }, 20)
  }

  serverLine.state = 'ready'
  jest.spyOn(serverLine, 'send').mockImplementation((message) => {
    if (camera.reachable && message.signal.kind === 'offer') answer(message)
    return true
  })

  const timer = setInterval(() => {
    if (!camera.request || !camera.reachable) return
    const { channel } = camera.request
    const { slowLink, turn, hasSpeaker } = camera
    const isDead = camera.deadChannels.includes(channel)
    const rendition = isDead ? null : camera.request.rendition
    const source = {
      fault: isDead ? 'unreachable' : camera.fault,
      hasSound: true,
      size: camera.size,
    }
    tell({ type: 'report', channel, rendition, source, slowLink, lagMs: LAG_MS, turn, hasSpeaker })
    if (!camera.flowing || isDead) return
    camera.peer.video.framesReceived++
    camera.peer.video.packetsReceived += 10
    camera.peer.video.bytesReceived += 10_000
    if (!camera.undecodable.includes(rendition)) camera.peer.video.framesDecoded++
  }, 40)

  return camera
}
