import { AppState } from 'react-native'
import { mediaDevices } from 'react-native-webrtc'
import { queryClient } from '@/lib/base/api/query-client'
import { runLinks } from '@/lib/live'
import { linkTo } from '@/lib/live/link/links'
import { viewFor } from '@/lib/live/live-view'
import { Talk, UNANSWERED_MS } from '@/lib/live/talk/talk'
import { makeDevice } from '../../../support/fixtures'
import { fakeCamera } from '../fake-camera'

const device = makeDevice()
const track = { addEventListener() {} }
const release = jest.fn()
let camera, talk, stops, appStateListeners

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms)
const audio = () => camera.peer.transceivers[1]
const sent = (type: string) => camera.commands.filter((command) => command.type === type)

async function start() {
  void talk.start('toggle')
  await wait(100)
}

beforeEach(async () => {
  jest.useFakeTimers()
  release.mockClear()
  mediaDevices.getUserMedia.mockResolvedValue({ getAudioTracks: () => [track], release })
  appStateListeners = []
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.push(listener)
    return { remove() {} }
  })
  queryClient.setQueryData(['devices'], [device])
  camera = fakeCamera()
  talk = new Talk(linkTo(device.id), viewFor(device.id), { isRinging: () => false })
  stops = [() => talk.stop(), viewFor(device.id).show(), runLinks(), camera.stop]
  await wait(1500)
})

afterEach(() => {
  for (const stop of stops) stop()
  jest.advanceTimersByTime(1000)
  queryClient.clear()
  jest.useRealTimers()
})

it('talks and listens after one offer, resumes by id, and releases the microphone', async () => {
  await start()
  expect(sent('offer').map(({ sdp }) => sdp)).toEqual(['video recvonly,audio sendrecv'])
  linkTo(device.id).replace()
  expect(talk.store.getState().accepted).toBe(false)
  await wait(500)
  const [{ id }] = sent('talk')
  expect(sent('talk').map((request) => request.id)).toEqual([id, id])
  expect(talk.store.getState().accepted).toBe(true)
  expect(audio().sender.track).toBe(track)

  viewFor(device.id).setMuted(true)
  await wait(100)
  expect(audio().direction).toBe('sendonly')
  talk.stop()
  await wait(100)
  expect(sent('hang_up')).toEqual([{ type: 'hang_up', id }])
  expect([audio().direction, audio().sender.track]).toEqual(['inactive', null])
  expect(release.mock.calls).toEqual([[true]])
})

it('releases a microphone that opens after the talk has ended, or in the background', async () => {
  void talk.start('hold')
  talk.stop()
  await wait(100)
  expect(release).toHaveBeenCalledTimes(1)
  expect(sent('talk')).toEqual([])

  await start()
  for (const listener of appStateListeners) listener('background')
  expect(release).toHaveBeenCalledTimes(2)
})

it('gives up on a busy device, and on one that stays away', async () => {
  camera.talkStatus = 'busy'
  await start()
  expect(talk.store.getState()).toMatchObject({ mode: null, problem: 'busy' })

  camera.reachable = false
  await start()
  await wait(UNANSWERED_MS)
  expect(talk.store.getState()).toMatchObject({ mode: null, problem: 'unanswered' })
  expect(release).toHaveBeenCalledTimes(2)
})
