import pino from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { parseAddress } from '../../src/address'
import { openChannels } from '../../src/source'
import { findCamera } from '../../src/source/onvif/camera'
import { watchDoorbell } from '../../src/source/onvif/doorbell'
import { notification, PASSWORD, startOnvifCamera } from '../support/mock-onvif'
import { nextFrames, openSource } from '../support/watch-channel'

const log = pino({ enabled: false })
const VISITOR = 'tns1:RuleEngine/MyRuleDetector/Visitor'

test('both streams are found on a camera whose clock is six months off', async () => {
  const { host } = await startOnvifCamera({ small: '256x144', large: '480x270' })
  const { channel, lines } = await openSource(`onvif://admin:${PASSWORD}@${host}`)
  await expect.poll(() => channel.video('sd').buffer.latest?.format.width).toBe(256)
  await expect.poll(() => channel.status.size).toEqual({ width: 480, height: 270 })
  expect(lines).toEqual([])
})

test('a camera with one stream has its SD made', async () => {
  const { host } = await startOnvifCamera({ only: '320x180' })
  const { channel, lines } = await openSource(
    `http://admin:${PASSWORD}@${host}/onvif/device_service`
  )
  await nextFrames(channel.video('sd').buffer, 1)
  expect(lines).toEqual([])
})

test.for([
  ['admin:wrong@HOST', 'wrong_password'],
  [`admin:${PASSWORD}@HOST/elsewhere`, 'wrong_path'],
  [`admin:${PASSWORD}@HOST?channel=2`, 'wrong_path'],
])('onvif://%s is the fault %s', async ([address, fault]) => {
  const { host } = await startOnvifCamera({ only: '320x180' })
  const { channel, lines } = await openSource(`onvif://${address.replace('HOST', host)}`)
  await expect.poll(() => channel.status.fault).toBe(fault)
  expect(lines).toHaveLength(1)
})

test('a camera turns, stops and goes home, and says when it has no home', async () => {
  const camera = await startOnvifCamera({ only: '320x180' }, { turns: true })
  const { channel } = await openSource(camera.url)
  await expect.poll(() => channel.rtspAddress()?.logins[0].password).toBe(PASSWORD)
  const driver = { refused: vi.fn() }
  const steer = (dir) => channel.panTilt.steer({ cmd: 'ptz', dir, speed: 2 }, driver)

  channel.orient({ rotation: 180, flipped: false })
  steer('left')
  await expect.poll(() => camera.orders).toEqual(['move 0.5 0 for PT1S', 'stop'])
  steer('home')
  await expect.poll(() => camera.orders.at(-1)).toBe('home')
  expect(driver.refused).not.toHaveBeenCalled()

  camera.hasHome = false
  steer('home')
  await expect.poll(() => driver.refused.mock.calls).toEqual([['no_home']])
})

test('a fixed camera says that it cannot turn, and as a doorbell reports its presses', async () => {
  const camera = await startOnvifCamera({ only: '320x180' })
  const [channel] = await openChannels({ sources: [camera.url], isDoorbell: true, log })
  onTestFinished(() => channel.close())
  const [pressed, refused] = [vi.fn(), vi.fn()]
  channel.doorbellPresses.on(pressed)
  await expect.poll(() => camera.subscriptions.size).toBe(1)
  camera.notify(notification(VISITOR, false), notification(VISITOR, true))
  await expect.poll(() => pressed).toHaveBeenCalledOnce()

  channel.panTilt.steer({ cmd: 'ptz', dir: 'up', speed: 1 }, { refused })
  await expect.poll(() => refused.mock.calls).toEqual([['cannot_turn']])
  expect(channel.panTilt.isTurning).toBe(false)
  // A stall would use up the second that unsubscribing is given.
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(new AbortController().signal)
  onTestFinished(() => timeout.mockRestore())
  await channel.close()
  expect(camera.subscriptions.size).toBe(0)
})

test('only the start of a press rings, through renewals and a restart', async () => {
  const camera = await startOnvifCamera({ only: '320x180' })
  const { client } = await findCamera(parseAddress(camera.url))
  const [closing, onPress] = [new AbortController(), vi.fn()]
  const watch = { label: 'door', signal: closing.signal, renewMs: 50, onPress, log }
  const watching = watchDoorbell({ ...watch, client: () => client })
  onTestFinished(() => (closing.abort(), watching))
  const pressesFrom = async (...notifications) => {
    await expect.poll(() => camera.subscriptions.size).toBe(1)
    onPress.mockClear()
    camera.notify(...notifications)
    await expect.poll(camera.hasDeliveredAll).toBe(true)
    return onPress.mock.calls.length
  }
  const visitor = (...states) => states.map((state) => notification(VISITOR, state))

  expect(
    await pressesFrom(...visitor(true), notification('tns1:VideoSource/MotionAlarm', true))
  ).toBe(0)
  expect(await pressesFrom(...visitor(false, true, true, false, true))).toBe(2)
  await expect.poll(() => camera.renewals).toBeGreaterThan(2)
  expect(await pressesFrom(notification('tns1:Device/Trigger/DigitalInput', 1))).toBe(1)
  camera.restart()
  expect(await pressesFrom(notification('tns1:VideoSource/Alarm', 'CameraBellButton'))).toBe(1)
})
