import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { PanTiltControl } from '@/components/ptz/pan-tilt-control'
import { useHold } from '@/lib/live/pan-tilt'
import { LiveContext } from '@/lib/live/screen/live-context'
import { view } from '../../components/live/stand-ins'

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
  jest.advanceTimersByTime(1000)
  expect(sent()).toEqual(['left', 'left', 'left', 'left', 'stop'])
})

async function showPad() {
  await setUp()
  await render(
    <LiveContext value={{ view, device: { hasPtz: true } }}>
      <PanTiltControl />
    </LiveContext>
  )
  return {
    finger: screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture.handlers,
    click: (detail) =>
      fireEvent.press(screen.getByLabelText('Tilt up'), { nativeEvent: { detail } }),
  }
}

test.each([
  ['before', ['up', 'stop']],
  ['while', []],
])(
  'a finger that came down %s the picture was lost turns nothing as it lifts',
  async (when, dirs) => {
    const { finger, click } = await showPad()
    const place = { absoluteX: 0, absoluteY: 0 }
    if (when === 'before') act(() => finger.onBegin(place))
    act(() => view.store.setState({ phase: 'reconnecting' }))
    if (when === 'while') act(() => finger.onBegin(place))
    jest.advanceTimersByTime(2000)
    act(() => view.store.setState({ phase: 'live' }))
    act(() => finger.onFinalize(place, true))
    click(1)
    jest.advanceTimersByTime(1000)
    expect(sent()).toEqual(dirs)
  }
)

test("a screen reader's click turns by one step", async () => {
  const { click } = await showPad()
  click(0)
  expect(sent()).toEqual(['up'])
  act(() => jest.advanceTimersByTime(1000))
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
