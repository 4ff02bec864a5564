import type { EdgeInsets } from 'react-native-safe-area-context'
import { fitInside, type Size } from '@/lib/platform/zoom/zoom'

export interface Rect extends Size {
  left: number
  top: number
}

export type LiveLayout =
  | { kind: 'immersive'; picture: Rect }
  | { kind: 'stacked' | 'wide'; picture: Rect; header: Rect; panel: Rect }

export interface LayoutInput {
  window: Size
  insets: EdgeInsets
  aspectRatio: number
  fullScreen: boolean
}

const HEADER_HEIGHT = 60
const MARGIN = 16
const SIDE_PANEL_WIDTH = 360
const WIDE_FROM_WIDTH = 900
/** A landscape window lower than this has no room for a header and controls beside the picture. */
const IMMERSIVE_BELOW_HEIGHT = 560
/** Room for the overlay and a state's message, however flat the picture is. */
const MIN_PICTURE_HEIGHT = 200
const MAX_STACKED_PICTURE_SHARE = 0.52

/** Places everything by arithmetic, so that the picture is in its final place from the start. */
export function layOut({ window, insets, aspectRatio, fullScreen }: LayoutInput): LiveLayout {
  const landscape = window.width > window.height
  if (fullScreen || (landscape && window.height < IMMERSIVE_BELOW_HEIGHT)) {
    // A window's dimensions also hold its `scale`, which a style would apply to the picture.
    const picture = { left: 0, top: 0, width: window.width, height: window.height }
    return { kind: 'immersive', picture }
  }
  const width = window.width - insets.left - insets.right
  const header = { left: insets.left, top: insets.top, width, height: HEADER_HEIGHT }
  const top = insets.top + HEADER_HEIGHT
  const body = { left: insets.left, top, width, height: window.height - top }
  return landscape && width >= WIDE_FROM_WIDTH
    ? { kind: 'wide', header, ...sideBySide(body, insets.bottom) }
    : { kind: 'stacked', header, ...stacked(body, aspectRatio) }
}

function stacked(body: Rect, aspectRatio: number) {
  const room = { width: body.width, height: body.height * MAX_STACKED_PICTURE_SHARE }
  const height = Math.max(MIN_PICTURE_HEIGHT, Math.ceil(fitInside(room, aspectRatio).height))
  return {
    picture: { ...body, height },
    panel: { ...body, top: body.top + height, height: body.height - height },
  }
}

function sideBySide(body: Rect, bottomInset: number) {
  const left = body.left + MARGIN
  const width = body.width - MARGIN - SIDE_PANEL_WIDTH
  const height = body.height - MARGIN - bottomInset
  return {
    picture: { left, top: body.top, width, height },
    panel: { ...body, left: left + width, width: SIDE_PANEL_WIDTH },
  }
}
