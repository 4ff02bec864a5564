import { act, render, renderHook, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { PanTiltControl } from '@/components/ptz/pan-tilt-control'
import { LiveContext } from '@/lib/live-screen/live-context'
import { useHold } from '@/lib/ptz/use-hold'
import { view } from '../../live-screen/stand-ins'

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}))

const wrapper = ({ children }) => <LiveContext value={{ view }}>{children}</LiveContext>
const sent = () => view.steer.mock.calls.map(([{ dir }]) => dir)

async function setUp() {
  view.steer.mockClear()
  view.store.setState({ phase: 'live' })
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} })
  const { result, unmount } = await renderHook(() => useHold(), { wrapper })
  return { hold: result.current, unmount }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test.each([
  ['release', ({ hold }) => hold.release('left')],
  ['leaving', ({ unmount }) => unmount()],
  ['the background', () => AppState.addEventListener.mock.lastCall[1]('background')],
  ['a lost picture', () => view.store.setState({ phase: 'reconnecting' })],
  ['a refusal', () => view.steeringFaults.emit('cannot_turn')],
])('a hold repeats every 300 ms, and stops on %s', async (_, end) => {
  const pad = await setUp()
  pad.hold.press('left')
  jest.advanceTimersByTime(1000)
  await act(async () => end(pad))
  pad.hold.click('left')
  jest.advanceTimersByTime(1000)
  expect(sent()).toEqual(['left', 'left', 'left', 'left', 'stop'])
})

test("a screen reader's click turns by one step", async () => {
  const { hold } = await setUp()
  hold.click('up')
  expect(sent()).toEqual(['up'])
  jest.advanceTimersByTime(1000)
  expect(sent()).toEqual(['up', 'stop'])
})

test.each([
  [true, 'live', 5],
  [true, 'connecting', 0],
  [false, 'live', 0],
])('with hasPtz %s, a %s picture has %i buttons to press', async (hasPtz, phase, count) => {
  view.store.setState({ phase })
  await render(
    <LiveContext value={{ view, device: { hasPtz } }}>
      <PanTiltControl />
    </LiveContext>
  )
  expect(screen.queryAllByRole('button', { disabled: false })).toHaveLength(count)
})
