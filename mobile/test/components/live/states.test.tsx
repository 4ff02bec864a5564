import { sourceFaultSchema } from '@homecam/protocol'
import { act, screen } from '@testing-library/react-native'
import { devices } from '@/lib/base/i18n/en/devices'
import { live } from '@/lib/base/i18n/en/live'
import { useNetwork } from '@/lib/platform/network'
import { makeDevice, uuid } from '../../support/fixtures'
import {
  button,
  goLive,
  MEASURES,
  openLive,
  openScreen,
  pass,
  press,
  resize,
  tapDevice,
  update,
} from './harness'
import { video, view } from './stand-ins'

const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000 - 5000).toISOString()
const cover = () => screen.queryByTestId('live-cover')

describe('the picture', () => {
  test('comes first, and the rest follows it without moving it', async () => {
    tapDevice()
    const place = screen.getByTestId('live-picture').props.style
    expect(video.mounted).toHaveBeenCalledTimes(1)
    expect(cover()).toBeOnTheScreen()
    expect(screen.queryAllByRole('button')).toEqual([])

    goLive()
    expect(cover()).toBeNull()
    expect(screen.queryAllByRole('button')).toEqual([])

    await pass(50)
    expect(button('Snapshot')).toBeOnTheScreen()
    expect(screen.getByTestId('live-picture').props.style).toEqual(place)
    expect(video.mounted).toHaveBeenCalledTimes(1)
  })

  test('is not rendered again by status, quality, rotation or full screen', async () => {
    await openLive()
    video.rendered.mockClear()

    update({ measures: { ...MEASURES, bitsPerSecond: 1 }, freshAt: Date.now() + 1 })
    update({ source: { fault: null, hasSound: true, size: { width: 2560, height: 1920 } } })
    update({ phase: 'reconnecting' })
    goLive()
    press('Quality: HD')
    press('Full screen')
    press('Exit full screen')
    resize(844, 390)
    resize(1440, 900)
    await pass(5000)

    expect(video.rendered).not.toHaveBeenCalled()
    expect(video.mounted).toHaveBeenCalledTimes(1)
  })
})

describe('the states', () => {
  test('connecting gives the age of the thumbnail', async () => {
    await openScreen(makeDevice({ thumbnailAt: minutesAgo(5) }))
    expect(screen.getByText('Connecting…')).toBeOnTheScreen()
    expect(screen.getByTestId('live-age')).toHaveTextContent('Not live · 5 minutes ago')
    expect(button('Back')).toBeOnTheScreen()
  })

  test("a recorder's thumbnail, which may be of any channel, stands in for none", async () => {
    const [source] = makeDevice().channels
    await openScreen(makeDevice({ thumbnailAt: minutesAgo(5), channels: [source, source] }))
    expect(screen.getByTestId('live-age')).toHaveTextContent('Not live')
  })

  test('a channel that is gone says so, and leads to the first', async () => {
    await openScreen()
    update({ phase: 'no_channel', channel: 2 })
    expect(screen.getByText('This channel no longer exists')).toBeOnTheScreen()
    press('Show channel 1')
    expect(view.store.getState().channel).toBe(0)
  })

  test('live shows the measured figures, and a battery only where there is one', async () => {
    await openLive()
    expect(screen.getByTestId('live-badge')).toHaveTextContent('Live')
    expect(screen.getByTestId('live-resolution')).toHaveTextContent('1280×720')
    expect(screen.getByTestId('live-bitrate')).toHaveTextContent('2.1 Mbps')
    expect(screen.getByTestId('live-signal')).toHaveTextContent('Good')
    expect(screen.queryByTestId('live-battery')).toBeNull()
    expect(screen.queryByTestId('live-age')).toBeNull()

    update({ measures: { ...MEASURES, bitsPerSecond: 420_300, signal: 'poor' } })
    expect(screen.getByTestId('live-bitrate')).toHaveTextContent('420 kbps')
    expect(screen.getByTestId('live-signal')).toHaveTextContent('Poor')
  })

  test('a doorbell shows its battery, even an empty one', async () => {
    await openLive(makeDevice({ type: 'doorbell', batteryPct: 0 }))
    expect(screen.getByTestId('live-battery')).toHaveTextContent('0%')
  })

  test.each(['reconnecting', 'source_fault', 'device_offline', 'phone_offline'] as const)(
    '%s marks the last frame with its running age',
    async (phase) => {
      await openLive()
      update({ phase, freshAt: Date.now() - 2000 })
      expect(cover()).toBeOnTheScreen()
      expect(screen.getByTestId('live-phase')).toHaveTextContent(live.phases[phase])
      expect(screen.queryByTestId('live-badge')).toBeNull()
      expect(screen.queryByTestId('live-bitrate')).toBeNull()
      expect(screen.getByTestId('live-age')).toHaveTextContent('Not live · 2 s ago')
      await pass(10_000)
      expect(screen.getByTestId('live-age')).toHaveTextContent('Not live · 12 s ago')
    }
  )

  test('a source fault names its cause and what to do', async () => {
    await openScreen()
    for (const fault of sourceFaultSchema.options) {
      update({ phase: 'source_fault', source: { fault, hasSound: false, size: null } })
      expect(screen.getByText(devices.faults[fault])).toBeOnTheScreen()
      expect(screen.getByText(live.advice[fault])).toBeOnTheScreen()
    }
  })

  test('an offline device gives its cause, when it was last seen, and a retry', async () => {
    await openScreen(
      makeDevice({ status: 'offline', lastSeenAt: minutesAgo(7), offlineCause: 'unreachable' })
    )
    update({ phase: 'device_offline' })
    expect(screen.getByText('Last seen 7 minutes ago')).toBeOnTheScreen()
    expect(screen.getByText(devices.faults.unreachable)).toBeOnTheScreen()
    press('Try again')
    expect(view.retry).toHaveBeenCalledTimes(1)
  })

  test('a retry for an unknown device shows, though it fails at once', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
    tapDevice(makeDevice(), uuid(999))
    press('Try again')
    await pass(500)
    expect(button('Try again')).toBeNull()
    await pass(1000)
    expect(button('Try again')).toBeOnTheScreen()
  })

  test('an unknown device is called gone only when the server can be asked', () => {
    tapDevice(makeDevice(), uuid(999))
    expect(screen.getByText(live.phases.phone_offline)).toBeOnTheScreen()
    act(() => useNetwork.setState({ offline: false }))
    expect(screen.getByText('Device not found')).toBeOnTheScreen()
    press('Go to Devices')
    expect(screen.getByText('Device List')).toBeOnTheScreen()
  })
})

test('the details follow the measurements, and show none that is stale', async () => {
  await openLive(makeDevice({ cardState: 'ok', cardFreeMb: 12_400 }))
  press('Status details')
  for (const text of ['30 fps', '84 ms', '1.5%', 'Relayed', '12.4 GB free', '1.0.0']) {
    expect(screen.getAllByText(text)).not.toEqual([])
  }
  update({ measures: { ...MEASURES, relayed: false } })
  expect(screen.getByText('Direct')).toBeOnTheScreen()
  update({ phase: 'reconnecting' })
  expect(screen.queryByText('84 ms')).toBeNull()
})
