import { UserError } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { use, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { formatBytes } from '@/lib/base/format'
import { cn } from '@/lib/base/theme/cn'
import { showToast } from '@/lib/base/toast'
import { useTask } from '@/lib/base/use-task'
import { clockLabel } from '@/lib/gallery/describe'
import type { LocalMedia } from '@/lib/gallery/media'
import { keyframeTimes, trimmedBytes, type Clip } from '@/lib/gallery/mp4'
import {
  moveEdge,
  nearestEdge,
  nearestStop,
  openClip,
  trimMedia,
  type Edge,
} from '@/lib/gallery/trim-media'
import type { ClipPlayer, Span } from '@/lib/gallery/viewer'
import { stillOf } from '@/lib/platform/still'
import { POSTER_WIDTH } from '@/lib/platform/still/types'
import { ViewerBars } from './page-frame'
import { PlayButton } from './playback-bar'
import { Track, TrackGaps, TrackHandle, TrackSpan } from './track'

const EDGES = ['start', 'end'] as const
/** The end's keyframe is the first frame to go, so the preview shows one just before it. */
const LAST_FRAME_SEC = 0.05
/** A player may round a keyframe's exact time down to the frame before it. */
const FIRST_FRAME_SEC = 0.001

interface Props {
  media: LocalMedia
  clip: ClipPlayer
  uri: string
  onSpanChange(span: Span): void
  onEnd(id?: string): void
}

export function TrimPanel(props: Props) {
  const { t } = useTranslation()
  const { overPicture } = use(ViewerBars)
  const { data: index, isPending } = useQuery({
    queryKey: ['clip-index', props.media.id],
    queryFn: () => openClip(props.media),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  })
  if (index && keyframeTimes(index).length > 1) return <TrimControls index={index} {...props} />
  return (
    <View className={cn('items-center justify-center gap-3', overPicture ? 'flex-row' : 'h-40')}>
      {isPending ? (
        <Spinner tone="on-video" />
      ) : (
        <Text role="alert" className="shrink text-center text-on-video">
          {t(index ? 'gallery.trim.tooShort' : 'gallery.trim.failed')}
        </Text>
      )}
      <Button variant="overlay" label={t('common.cancel')} onPress={() => props.onEnd()} />
    </View>
  )
}

function TrimControls(props: Props & { index: Clip }) {
  const { index, media, clip, uri, onSpanChange, onEnd } = props
  const { t } = useTranslation()
  const { overPicture } = use(ViewerBars)
  const { busy, run } = useTask()
  const [stops] = useState(() => [...keyframeTimes(index), index.durationSec])
  const [cut, setCut] = useState({ start: 0, end: stops.length - 1 })
  const held = useRef<Edge>('start')
  const span = { start: stops[cut.start]!, end: stops[cut.end]! }
  const bytes = useMemo(
    () => trimmedBytes(index, { startSec: span.start, endSec: span.end }),
    [index, span.start, span.end]
  )

  function move(edge: Edge, stop: number) {
    const next = moveEdge(stops, cut, edge, stop)
    if (busy || next[edge] === cut[edge]) return
    const kept = { start: stops[next.start]!, end: stops[next.end]! }
    setCut(next)
    onSpanChange(kept)
    clip.player.pause()
    clip.seek(edge === 'start' ? kept.start : kept.end - LAST_FRAME_SEC)
  }

  async function saveCopy() {
    clip.player.pause()
    // With no poster the copy shows an icon. The original's may show what was trimmed away.
    const poster = await stillOf(uri, span.start + FIRST_FRAME_SEC, POSTER_WIDTH).catch(
      console.warn
    )
    try {
      onEnd((await trimMedia(media, span, poster?.jpeg)).id)
      showToast(t('gallery.trim.done'))
    } catch (error) {
      showToast(error instanceof UserError ? error.message : t('gallery.trim.failed'))
    }
  }

  return (
    <View className={overPicture ? 'gap-1' : 'h-40 justify-center gap-2'}>
      <View className="flex-row items-center gap-3">
        <PlayButton clip={clip} />
        <Track
          duration={index.durationSec}
          onGrab={(seconds) => (held.current = nearestEdge(stops, cut, seconds))}
          onDrag={(seconds) => move(held.current, nearestStop(stops, seconds))}>
          <TrackSpan className="h-9 rounded bg-on-video/15" from={0} to={index.durationSec} />
          <TrackSpan
            className="h-9 border-y-2 border-video-accent bg-video-accent/25"
            from={span.start}
            to={span.end}
          />
          <TrackGaps gaps={media.gaps} />
          <TrackSpan
            className="h-8 border-l-2 border-on-video"
            from={clip.position}
            to={clip.position}
          />
          {EDGES.map((edge) => (
            <TrackHandle
              key={edge}
              label={t(`gallery.trim.${edge}`)}
              at={span[edge]}
              onStep={(by) => move(edge, cut[edge] + by)}
              className="h-11 w-3.5 rounded bg-video-accent"
            />
          ))}
        </Track>
      </View>
      <View className={cn('gap-2', overPicture && 'flex-row items-center justify-between')}>
        <Text
          tabular
          variant="label"
          aria-live="polite"
          className="shrink text-center text-on-video">
          {t('gallery.trim.result', {
            start: clockLabel(span.start),
            end: clockLabel(span.end),
            size: formatBytes(bytes),
          })}
        </Text>
        <View className={cn('flex-row gap-2', !overPicture && 'w-full max-w-lg self-center px-1')}>
          <Button
            variant="overlay"
            label={t('common.cancel')}
            disabled={busy}
            onPress={() => onEnd()}
          />
          <Button
            className="shrink grow"
            label={t('gallery.trim.confirm')}
            busy={busy}
            disabled={cut.end - cut.start === stops.length - 1}
            onPress={() => void run(saveCopy)}
          />
        </View>
      </View>
    </View>
  )
}
