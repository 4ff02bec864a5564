import { act, render, screen, fireEvent } from '@testing-library/react-native'
import { router, Stack } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import InCallManager from 'react-native-incall-manager'
import { RTCPeerConnection } from 'react-native-webrtc'
import { VideoView } from '@/components/live/video-view'
import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { useToast } from '@/lib/base/toast'
import { fileLine, runLinks, useLiveView } from '@/lib/live'
import { linkTo } from '@/lib/live/link/links'
import { viewFor } from '@/lib/live/live-view'
import { sessionFor } from '@/lib/live/session/session'
import { networkChanges, useNetwork } from '@/lib/platform/network'
import { makeDevice, uuid } from '../../support/fixtures'
import { CAMERA_CLOCK_AHEAD_MS, fakeCamera, LAG_MS } from './fake-camera'

let camera, device, view, stops, setAppState
let devices = 0

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms)
const state = () => view.store.getState()

async function watchLive() {
  stops.push(view.show())
  await wait(1500)
  expect(state().phase).toBe('live')
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    setAppState = (next) => listener((AppState.currentState = next))
    return { remove() {} }
  })
  AppState.currentState = 'active'
  useNetwork.setState({ offline: false })
  RTCPeerConnection.all = []
  device = makeDevice({ id: uuid(++devices) })
  queryClient.setQueryData(['devices'], [device])
  camera = fakeCamera()
  view = viewFor(device.id)
  stops = [runLinks(), camera.stop]
})

afterEach(() => {
  for (const stop of stops) stop()
  jest.advanceTimersByTime(1000)
  queryClient.clear()
  jest.useRealTimers()
})

describe('the start', () => {
  it('needs one message on a connection made beforehand, which carries nothing until then', async () => {
    stops.push(linkTo(device.id).hold('screen'))
    await wait(1000)
    expect(camera.request).toBeUndefined()
    expect(camera.peer.candidates).toHaveLength(1)
    view.preload()
    expect(camera.request).toEqual({ type: 'play', channel: 0, rendition: 'hd' })
    await watchLive()
    expect(camera.offers).toHaveLength(1)
  })

  it('asks for the picture in the offer otherwise, without sound', async () => {
    await watchLive()
    expect(camera.offers).toEqual([
      { kind: 'offer', sdp: 'video recvonly', play: { channel: 0, rendition: 'hd' } },
    ])
  })

  it('mounts the view only once there is a track, and is live at its first frame', async () => {
    camera.flowing = false
    stops.push(view.show())
    render(<VideoView {...state()} />)
    expect(screen.queryByTestId('rtc-view')).toBeNull()
    await wait(100)
    screen.rerender(<VideoView {...state()} />)
    const shown = screen.getByTestId('rtc-view')
    expect(shown.props).toMatchObject({ streamURL: 'stream-0', objectFit: 'contain', zOrder: 0 })
    expect(state().phase).toBe('connecting')
    fireEvent(shown, 'dimensionsChange')
    expect(state().phase).toBe('live')
  })

  it('is not live while a long replay is still being decoded', async () => {
    camera.replayed = 250
    stops.push(view.show())
    await wait(500)
    state().picture.painted.emit()
    expect(state().phase).toBe('connecting')
    expect(view.moment()).toBeNull()
    camera.peer.video.framesDecoded += 250
    await wait(100)
    expect(state().phase).toBe('live')
  })

  it('is live after a replay of which the decoder dropped the most', async () => {
    camera.replayed = 250
    stops.push(view.show())
    await wait(500)
    camera.peer.video.framesDecoded += 10
    camera.peer.video.framesDropped += 240
    await wait(100)
    expect(state().phase).toBe('live')
  })

  it('is not live while a long replay answers a request for a keyframe', async () => {
    await watchLive()
    camera.tell({ type: 'started', channel: 0, replayed: 250 })
    await wait(500)
    expect(state().phase).toBe('reconnecting')
    camera.peer.video.framesDecoded += 250
    await wait(300)
    expect(state().phase).toBe('live')
  })

  it('stops a stream whose screen never opened', async () => {
    view.preload()
    await wait(6000)
    expect(camera.peer.connectionState).toBe('closed')
  })
})

describe('the status', () => {
  it('is measured', async () => {
    await watchLive()
    await wait(5000)
    expect(state().measures).toMatchObject({ width: 1280, relayed: true, signal: 'good' })
    expect(state().measures.bitsPerSecond / 2e6).toBeCloseTo(1, 1)
    expect(state().measures.framesPerSecond).toBeCloseTo(25, 0)
    camera.peer.video.packetsLost += 200
    await wait(1500)
    expect(state().measures.signal).toBe('poor')
  })

  it("names the frame on screen by the camera's clock, less the delay", async () => {
    await watchLive()
    const behindMs = performance.now() + CAMERA_CLOCK_AHEAD_MS - view.moment().at
    expect(behindMs).toBeGreaterThanOrEqual(LAG_MS)
    expect(behindMs).toBeLessThan(LAG_MS + 50)
  })

  it('marks a frozen picture within 2 s, keeps it, and names a fault of the source', async () => {
    await watchLive()
    const { picture } = state()
    camera.flowing = false
    await wait(2000)
    expect(state()).toMatchObject({ phase: 'reconnecting', picture, measures: null })
    expect(Math.abs(Date.now() - state().freshAt - 2000)).toBeLessThan(350)
    expect(view.moment()).toBeNull()
    camera.fault = 'silent'
    await wait(100)
    expect(state()).toMatchObject({ phase: 'source_fault', source: { fault: 'silent' } })
    Object.assign(camera, { fault: null, flowing: true })
    await wait(500)
    expect(state().phase).toBe('live')
  })

  it('stays live when only the server goes, and is offline when the path goes too', async () => {
    await watchLive()
    serverLine.state = 'down'
    useNetwork.setState({ offline: true })
    await wait(5000)
    expect(state().phase).toBe('live')
    camera.reachable = false
    await wait(3000)
    expect(state().phase).toBe('phone_offline')
  })

  it('calls a camera offline that the server cannot reach, and dials when it returns', async () => {
    camera.registered = false
    stops.push(view.show())
    await wait(4500)
    expect(state().phase).toBe('device_offline')
    camera.registered = true
    serverLine.messages.emit({ type: 'reachable', deviceId: device.id })
    await wait(450)
    expect(state().phase).toBe('live')
  })

  it.each(['device_offline', 'phone_offline'])(
    'shows a retry from %s, and then its outcome',
    async (phase) => {
      queryClient.setQueryData(['devices'], [{ ...device, status: 'offline' }])
      camera.registered = false
      useNetwork.setState({ offline: phase === 'phone_offline' })
      stops.push(view.show())
      await wait(4500)
      expect(state().phase).toBe(phase)
      view.retry()
      await wait(1000)
      expect(state().phase).toBe('connecting')
      await wait(3500)
      expect(state().phase).toBe(phase)
    }
  )

  it('blames a camera that dies, and never the phone', async () => {
    await watchLive()
    const phases = new Set()
    stops.push(view.store.subscribe(({ phase }) => phases.add(phase)))
    Object.assign(camera, { reachable: false, registered: false })
    await wait(3000)
    camera.reachable = true
    await wait(20_000)
    expect([...phases]).toEqual(['live', 'reconnecting', 'device_offline'])
  })

  it('says that a new source has yet to give a picture', async () => {
    Object.assign(camera, { size: null, flowing: false })
    stops.push(view.show())
    await wait(500)
    expect(state().phase).toBe('source_starting')
  })

  it('follows what the camera says of its speaker', async () => {
    camera.hasSpeaker = false
    await watchLive()
    expect(state().hasSpeaker).toBe(false)
    camera.hasSpeaker = true
    await wait(100)
    expect(state().hasSpeaker).toBe(true)
  })

  it('tells of a command that the camera refused', async () => {
    await watchLive()
    camera.tell({ type: 'refused', message: 'Too many commands', reason: 'too_many' })
    expect(useToast.getState().toast.text).toMatch(/too many commands/)
  })

  it('takes the turn that the camera leaves to it, and keeps it for the last frame', async () => {
    camera.turn = 90
    await watchLive()
    expect(state().turn).toBe(90)
    camera.turn = 180
    await wait(100)
    camera.reachable = false
    await wait(5000)
    expect(state()).toMatchObject({ phase: 'reconnecting', turn: 180 })
  })
})

describe('a channel', () => {
  /** With sound on, the receiver holds frames back. Returns what plays out the next of them. */
  function holdFrames(count: number) {
    camera.peer.video.framesReceived += count
    return async () => {
      camera.peer.video.framesDecoded++
      await wait(60)
    }
  }

  it('whose camera is down never takes the frames of the one before for its own', async () => {
    camera.deadChannels = [1]
    await watchLive()
    const playOne = holdFrames(5)
    view.setChannel(1)
    for (let frame = 0; frame < 5; frame++) {
      await playOne()
      expect(state()).toMatchObject({ phase: 'source_fault', freshAt: null })
    }
    camera.deadChannels = []
    await wait(500)
    expect(state().phase).toBe('live')
  })

  it('is live only once the frames of the one before have gone by', async () => {
    await watchLive()
    Object.assign(camera, { replayed: 0, flowing: false })
    const playOne = holdFrames(5)
    view.setChannel(1)
    state().picture.painted.emit()
    for (let frame = 0; frame < 5; frame++) {
      await playOne()
      expect(state()).toMatchObject({ phase: 'connecting', freshAt: null })
    }
    holdFrames(1)
    await playOne()
    expect(state().phase).toBe('live')
  })

  it('is switched by one message, with the sound left on', async () => {
    await watchLive()
    view.setMuted(false)
    await wait(100)
    camera.commands.length = 0
    view.setChannel(1)
    await wait(2000)
    expect(camera.commands).toEqual([{ type: 'play', channel: 1, rendition: 'hd' }])
    expect(state()).toMatchObject({ phase: 'live', muted: false })
    expect(InCallManager.stop).not.toHaveBeenCalled()
  })

  it('is shown in the native view of the one before', async () => {
    await watchLive()
    const surfaces = new Set()
    stops.push(view.store.subscribe(({ picture }) => surfaces.add(picture?.surface)))
    view.setChannel(1)
    await wait(1000)
    expect([...surfaces]).toEqual(['stream-0'])
  })

  it('that is left just after the switch still has time for its last commands', async () => {
    await watchLive()
    const { peer } = camera
    view.setMuted(false)
    view.setChannel(1)
    await wait(650)
    stops.pop()()
    await wait(500)
    expect(peer.connectionState).toBe('new')
    await wait(500)
    expect(peer.connectionState).toBe('closed')
  })

  it('that a restarted recorder no longer has is said to be gone', async () => {
    await watchLive()
    view.setChannel(1)
    await wait(500)
    camera.channels = 1
    networkChanges.emit()
    await wait(500)
    expect(state().phase).toBe('no_channel')
    view.setChannel(0)
    await wait(500)
    expect(state().phase).toBe('live')
  })
})

describe('many at once', () => {
  const TILE = { quality: 'sd', muted: true } as const

  function watchTile(channel: number) {
    const [tile, session] = [{}, sessionFor(device.id, channel)]
    session.watch(tile, TILE)
    stops.push(() => session.leave(tile))
  }

  it('plays each channel on a connection of its own', async () => {
    await watchLive()
    watchTile(1)
    await wait(100)
    expect(camera.offers.map(({ play }) => play)).toEqual([
      { channel: 0, rendition: 'hd' },
      { channel: 1, rendition: 'sd' },
    ])
    stops.pop()()
    await wait(800)
    expect(RTCPeerConnection.all.map((peer) => peer.connectionState)).toEqual(['new', 'closed'])
  })

  it('shares one stream of a channel, at the most that any watcher wants', async () => {
    watchTile(0)
    await watchLive()
    expect([camera.offers.length, camera.request.rendition]).toEqual([1, 'hd'])
    stops.pop()()
    expect([camera.request.rendition, state().quality]).toEqual(['sd', 'hd'])
  })

  it('keeps the loudspeaker until the last view is muted', async () => {
    const other = viewFor(uuid(++devices))
    stops.push(view.show(), other.show())
    view.setMuted(false)
    other.setMuted(false)
    view.setMuted(true)
    expect(InCallManager.stop).not.toHaveBeenCalled()
    other.setMuted(true)
    expect(InCallManager.stop).toHaveBeenCalledTimes(1)
  })
})

test('a covered screen gets no stream, and returns on its connection and channel', async () => {
  const pass = (ms: number) => act(() => wait(ms))
  renderRouter({
    _layout: () => <Stack />,
    index: () => null,
    settings: () => null,
    live: function Live() {
      useLiveView(device)
      return null
    },
  })
  // The router has put in new timers.
  camera = fakeCamera()
  stops.push(camera.stop)
  act(() => router.push('/live'))
  await pass(1000)
  view.setChannel(1)
  act(() => router.push('/settings'))
  await pass(60_000)
  expect(camera.request).toBeUndefined()
  expect(fileLine(device.id).isOpen).toBe(true)

  act(() => router.back())
  expect(camera.request).toMatchObject({ channel: 1, rendition: 'hd' })
  await pass(500)
  expect(state().phase).toBe('live')
  expect(camera.offers).toHaveLength(1)

  view.setMuted(false)
  act(() => router.push('/settings'))
  expect(state().muted).toBe(true)
  expect(InCallManager.stop).toHaveBeenCalledTimes(1)
  act(() => router.dismissAll())
  await pass(1000)
  expect(camera.peer.connectionState).toBe('closed')
  expect(state().channel).toBe(0)
})

describe('recovery', () => {
  it('replaces a silent connection, and shows the old picture until the new one is live', async () => {
    await watchLive()
    const opened = jest.fn()
    fileLine(device.id).opened.on(opened)
    camera.reachable = false
    await wait(20_000)
    expect(state()).toMatchObject({ phase: 'reconnecting', picture: { surface: 'stream-0' } })
    camera.reachable = true
    await wait(3000)
    expect(state().phase).toBe('live')
    expect(state().picture.surface).not.toBe('stream-0')
    expect(opened).toHaveBeenCalledTimes(1)
  })

  it('keeps a connection that has had sound for as long as no other could be made', async () => {
    stops.push(fileLine(device.id).hold())
    await watchLive()
    const { peer } = camera
    view.setMuted(false)
    serverLine.state = 'down'
    stops.pop()()
    await wait(10_000)
    expect(fileLine(device.id).isOpen).toBe(true)
    stops.push(view.show())
    await wait(500)
    expect(state().phase).toBe('live')

    stops.pop()()
    await wait(1000)
    serverLine.state = 'ready'
    serverLine.changes.emit('ready')
    await wait(500)
    expect(peer.connectionState).toBe('closed')
    expect(fileLine(device.id).isOpen).toBe(true)
  })

  it('makes a new connection at a network change', async () => {
    await watchLive()
    networkChanges.emit()
    await wait(500)
    expect(RTCPeerConnection.all.map((peer) => peer.connectionState)).toEqual(['closed', 'new'])
    expect(state().phase).toBe('live')
  })

  it('hangs up in the background, but not under a share sheet', async () => {
    await watchLive()
    setAppState('inactive')
    expect(camera.peer.connectionState).toBe('new')
    setAppState('background')
    expect(camera.peer.connectionState).toBe('closed')
    await wait(60_000)
    setAppState('active')
    expect(state().phase).not.toBe('live')
    await wait(500)
    expect(state().phase).toBe('live')
  })

  it('keeps a transfer connected in the background, with the picture paused', async () => {
    await watchLive()
    stops.push(fileLine(device.id).hold())
    setAppState('background')
    await wait(10_000)
    expect(camera.request).toBeUndefined()
    expect(fileLine(device.id).send('text')).toBe(true)
  })
})

describe('choices', () => {
  it('steps down to SD, then to VP8, when packets come and nothing decodes', async () => {
    camera.undecodable = ['hd', 'sd']
    stops.push(view.show())
    await wait(5500)
    expect(camera.commands.map(({ rendition }) => rendition)).toEqual(['hd', 'sd', 'vp8'])
    expect(state()).toMatchObject({ phase: 'live', steppedDown: 'cannot_decode' })
  })

  it('returns to HD after a passing stall, but not after a second failure', async () => {
    await watchLive()
    camera.undecodable = ['hd']
    await wait(3000)
    expect(camera.request.rendition).toBe('sd')
    camera.undecodable = []
    await wait(15_000)
    expect(state()).toMatchObject({ rendition: 'hd', steppedDown: null })
    camera.undecodable = ['hd']
    await wait(3000)
    camera.commands.length = 0
    await wait(40_000)
    expect(camera.commands).toEqual([])
    expect(state()).toMatchObject({ phase: 'live', steppedDown: 'cannot_decode' })
  })

  it('takes a new connection, once, when HD arrives cut to an earlier size', async () => {
    await watchLive()
    camera.size = { width: 1280, height: 736 }
    await wait(3000)
    expect(camera.offers).toHaveLength(1)
    camera.size = { width: 1280, height: 720 }
    camera.peer.video.frameHeight = 714
    await wait(3000)
    expect(camera.offers).toHaveLength(2)
    expect(state()).toMatchObject({ phase: 'live', measures: { height: 720 } })
  })

  it('says when a slow link brought SD, and remembers a chosen quality', async () => {
    await watchLive()
    camera.slowLink = true
    await wait(100)
    expect(state().steppedDown).toBe('slow_link')
    view.setQuality('sd')
    stops.pop()()
    await watchLive()
    expect(camera.request.rendition).toBe('sd')
    expect(state().steppedDown).toBeNull()
  })

  it('is not live on a new channel until that channel shows', async () => {
    await watchLive()
    view.setChannel(1)
    expect(view.moment()).toBeNull()
    await wait(500)
    expect(view.moment().channel).toBe(1)
  })

  it('gives the sound back in the background and while the device is offline', async () => {
    const holds = () => InCallManager.start.mock.calls.length > InCallManager.stop.mock.calls.length
    await watchLive()
    view.setMuted(false)
    expect(holds()).toBe(true)
    setAppState('background')
    expect(holds()).toBe(false)
    setAppState('active')
    expect(holds()).toBe(true)
    camera.registered = false
    networkChanges.emit()
    await wait(4500)
    expect(holds()).toBe(false)
  })

  it('negotiates sound only when unmuted, on the loudspeaker, and gives it back', async () => {
    await watchLive()
    view.setMuted(false)
    view.setMuted(true)
    await wait(100)
    const offers = camera.commands.filter(({ type }) => type === 'offer').map(({ sdp }) => sdp)
    expect(offers.at(-1)).toBe('video recvonly,audio inactive')
    view.setMuted(false)
    await wait(100)
    expect(camera.commands.at(-1).sdp).toBe('video recvonly,audio recvonly')
    expect(InCallManager.start).toHaveBeenLastCalledWith({ media: 'video' })
    const { peer } = camera
    stops.pop()()
    expect(InCallManager.stop).toHaveBeenCalledTimes(2)
    expect(peer.connectionState).toBe('new')
    await wait(1000)
    expect(peer.connectionState).toBe('closed')
  })
})
