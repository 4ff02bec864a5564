import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { MAX_FIXED_TEXT_SCALE } from '@/components/live/overlay-text'
import { touches } from '@/components/live/touches'
import { Text } from '@/components/ui/text'
import { useColors } from '@/lib/base/theme/use-colors'
import { formatted } from '@/lib/gallery/describe'
import type { Span } from '@/lib/playback/footage'
import { covers, within } from '@/lib/playback/spans'
import { ticksIn } from '@/lib/playback/timeline'

const HEIGHT = 60
const BAND = { y: 12, height: 28 }
const THINNEST_SPAN = 2

interface Props {
  view: Span
  zoom: number
  width: number
  spans: Span[]
  events: number[]
  at: number
}

export function TimelineDrawing({ view, zoom, width, spans, events, at }: Props) {
  const colors = useColors()
  const { start, end } = view
  const xOf = (time: number) => ((time - start) / (end - start)) * width
  const ticks = ticksIn(view, zoom)
  const paths = useMemo(
    () => pathsOf({ start, end }, width, spans, events),
    [start, end, width, spans, events]
  )
  return (
    <View aria-hidden style={touches.ignore}>
      <Svg width={width} height={HEIGHT}>
        <Rect {...BAND} width={width} fill={colors.page} />
        <Path
          d={ticks.map((tick) => `M${xOf(tick)} ${BAND.y}V${HEIGHT}`).join('')}
          stroke={colors.border}
        />
        <Path d={paths.spans} fill={colors.calm} />
        <Path d={paths.markers} fill={colors.accent} />
        <Rect x={xOf(at) - 1} y={BAND.y - 3} width={2} height={BAND.height + 6} fill={colors.ink} />
      </Svg>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="caption"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          className="absolute bottom-0 pl-1 text-xs"
          style={{ left: xOf(tick) }}>
          {formatted(new Date(tick), 'minute')}
        </Text>
      ))}
    </View>
  )
}

function pathsOf(view: Span, width: number, spans: Span[], events: number[]) {
  const pointsPerMs = width / (view.end - view.start)
  const xOf = (time: number) => (time - view.start) * pointsPerMs
  const bar = ({ start, end }: Span) => {
    const length = Math.max((end - start) * pointsPerMs, THINNEST_SPAN)
    return `M${xOf(start)} ${BAND.y}h${length}v${BAND.height}h${-length}z`
  }
  const marker = (time: number) => `M${xOf(time)} ${BAND.y - 2}l-4 -8h8z`
  return {
    spans: within(spans, view).map(bar).join(''),
    markers: events
      .filter((time) => covers(view, time))
      .map(marker)
      .join(''),
  }
}
