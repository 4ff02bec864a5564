import { act, render, screen, within } from '@testing-library/react-native'
import {
  DeviceEventEmitter,
  PixelRatio,
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Sheet } from '@/components/ui/sheet'
import { ToastPlace } from '@/components/ui/toast-host'
import { ZoomSurface } from '@/components/ui/zoom-surface'
import { Zoomable } from '@/components/ui/zoomable'
import { showToast, useToast } from '@/lib/base/toast'
import { renderWithProviders } from '../support/render'

const layOut = (element, layout) =>
  act(async () => element.props.onLayout({ persist() {}, nativeEvent: { layout } }))

function ancestorsOf(element) {
  return element ? [element, ...ancestorsOf(element.parent)] : []
}

describe('sheets and dialogs', () => {
  const open = { open: true, onClose() {}, title: 'Title' }
  const sheet = (
    <Sheet {...open}>
      <Text>Plain text</Text>
      <TextInput aria-label="Field" />
    </Sheet>
  )
  const dialog = (
    <ConfirmDialog {...open} message="Plain text" confirmLabel="Yes" onConfirm={() => {}} />
  )

  test.each([
    ['sheet', sheet],
    ['dialog', dialog],
  ])('a touch on the plain text of a %s is taken inside its scroll view', (_name, modal) => {
    renderWithProviders(modal)
    const taker = ancestorsOf(screen.getByText('Plain text')).find(({ props }) =>
      props.onStartShouldSetResponder?.()
    )
    expect(ancestorsOf(taker)).toContain(screen.UNSAFE_getByType(ScrollView))
  })

  test.each([
    ['sheet', sheet],
    ['dialog', dialog],
  ])('a toast shows in an open %s, also after the screen under it has turned', (_name, modal) => {
    const turned = (side) => (
      <>
        <View key={side} testID="under">
          <ToastPlace focused />
        </View>
        {modal}
      </>
    )
    renderWithProviders(turned('upright'))
    screen.rerender(turned('sideways'))
    act(() => showToast('Saved'))
    expect(within(screen.getByTestId('under')).queryByText('Saved')).toBeNull()
    expect(screen.getByText('Saved')).toBeOnTheScreen()
    act(() => useToast.setState({ toast: null }))
  })

  test('a sheet rises above the keyboard', async () => {
    renderWithProviders(sheet)
    const frame = () =>
      ancestorsOf(screen.getByLabelText('Field')).find(
        ({ type, props }) => type === 'View' && props.onLayout
      )
    await layOut(frame(), { x: 0, y: 544, width: 390, height: 300 })
    await act(async () => {
      const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'
      DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 508, height: 336 } })
    })
    expect(frame()).toHaveStyle({ paddingBottom: 336 })
  })
})

test('a toast shows once, in the place that is in front, or else at the top', () => {
  const places = (...inFront) =>
    inFront.map((isInFront, index) => (
      <View key={index} testID={`place-${index}`}>
        <ToastPlace focused={isInFront} />
      </View>
    ))
  const isIn = (index) => within(screen.getByTestId(`place-${index}`)).queryByText('Saved') !== null
  const where = () => [screen.getAllByText('Saved').length, isIn(0), isIn(1)]

  renderWithProviders(<>{places(true, false)}</>)
  act(() => showToast('Saved'))
  expect(where()).toEqual([1, true, false])
  screen.rerender(<>{places(false, true)}</>)
  expect(where()).toEqual([1, false, true])
  screen.rerender(<>{places(true, false)}</>)
  expect(where()).toEqual([1, true, false])
  screen.rerender(<>{places(false, false)}</>)
  expect(where()).toEqual([1, false, false])
  act(() => useToast.setState({ toast: null }))
})

test("on Android a zoomed video is laid out with the source's pixels, in the same place", async () => {
  render(
    <Zoomable label="Picture" aspectRatio={16 / 9} pixelWidth={400 * PixelRatio.get() * 4}>
      <View />
    </Zoomable>
  )
  const canvas = () => StyleSheet.flatten(screen.getByTestId('zoom-canvas').props.style)
  const setZoomed = (zoomed) =>
    act(() => screen.UNSAFE_getByType(ZoomSurface).props.onZoomedChange(zoomed))
  await layOut(screen.getByTestId('zoom-frame'), { width: 400, height: 300 })
  expect(canvas()).toEqual(StyleSheet.absoluteFill)

  setZoomed(true)
  const fourfold = {
    left: -600,
    top: -450,
    width: 1600,
    height: 1200,
    transform: [{ scale: 0.25 }],
  }
  expect(canvas()).toMatchObject(Platform.OS === 'android' ? fourfold : StyleSheet.absoluteFill)
  setZoomed(false)
  expect(canvas()).toEqual(StyleSheet.absoluteFill)
})
