import { VideoView } from 'expo-video'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import type { LocalMedia } from '@/lib/gallery/media'
import { useClipPlayer, type Span } from '@/lib/gallery/viewer'
import { useKeys } from '@/lib/platform/use-keys'
import { PageFrame, PictureTap } from './page-frame'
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
  const { t } = useTranslation()
  const [kept, setKept] = useState(WHOLE)
  const clip = useClipPlayer(uri, kept, media.durationSec ?? 0)
  const inGap = media.gaps?.some(
    ({ atSec, durationSec }) => clip.position >= atSec && clip.position < atSec + durationSec
  )
  useKeys({ ' ': clip.togglePlay })
  useEffect(() => {
    if (clip.failed) onError()
  }, [clip.failed, onError])

  function endTrim(id?: string) {
    setKept(WHOLE)
    onTrimEnd(id)
  }

  return (
    <PageFrame
      media={media}
      withNotes={!trimming}
      footer={
        trimming ? (
          <TrimPanel media={media} clip={clip} uri={uri} onSpanChange={setKept} onEnd={endTrim} />
        ) : (
          <PlaybackBar clip={clip} media={media} />
        )
      }>
      {!inGap && <Poster media={media} fit="contain" />}
      <VideoView
        player={clip.player}
        nativeControls={false}
        playsInline
        // Android's default surface does not follow the pager's slide.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {inGap && (
        <View className="absolute inset-0 items-center justify-center">
          <Badge variant="overlay" icon={VideoOff} label={t('gallery.viewer.inGap')} />
        </View>
      )}
      <PictureTap onTap={clip.togglePlay} />
    </PageFrame>
  )
}
