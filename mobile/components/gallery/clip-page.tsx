import { VideoView } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import { Pressable } from 'react-native'
import type { LocalMedia } from '@/lib/gallery/media'
import { useClipPlayer, type Span } from '@/lib/gallery/use-clip-player'
import { useKeys } from '@/lib/gallery/use-keys'
import { grabStill } from '@/lib/playback/grab-still'
import { POSTER_WIDTH } from '@/lib/playback/still'
import { PageFrame } from './page-frame'
import { PlaybackBar } from './playback-bar'
import { Poster } from './poster'
import { TrimPanel } from './trim-panel'

const WHOLE: Span = { start: 0, end: Infinity }

export interface ClipPageOptions {
  trimming: boolean
  /** With the new clip's id, unless the user cancelled. */
  onTrimEnd(id?: string): void
}

interface Props extends ClipPageOptions {
  media: LocalMedia
  uri: string
  onError(): void
}

export function ClipPage({ media, uri, trimming, onTrimEnd, onError }: Props) {
  const [kept, setKept] = useState(WHOLE)
  const duration = media.durationSec ?? 0
  const clip = useClipPlayer(uri, kept, duration)
  const view = useRef<VideoView>(null)
  useKeys({ ' ': clip.togglePlay })
  useEffect(() => {
    if (clip.failed) onError()
  }, [clip.failed, onError])

  async function grabPoster() {
    return (await grabStill({ player: clip.player, view: view.current! }, POSTER_WIDTH)).jpeg
  }

  function endTrim(id?: string) {
    setKept(WHOLE)
    onTrimEnd(id)
  }

  return (
    <PageFrame
      media={media}
      footer={
        trimming ? (
          <TrimPanel
            media={media}
            clip={clip}
            grabPoster={grabPoster}
            onSpanChange={setKept}
            onEnd={endTrim}
          />
        ) : (
          <PlaybackBar clip={clip} duration={duration} />
        )
      }>
      <Poster media={media} fit="contain" />
      <VideoView
        ref={view}
        player={clip.player}
        nativeControls={false}
        playsInline
        // Android's default surface does not follow the pager's slide.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={clip.togglePlay} />
    </PageFrame>
  )
}
