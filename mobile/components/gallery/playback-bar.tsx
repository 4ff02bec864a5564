import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Volume from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { clockLabel } from '@/lib/gallery/describe'
import type { LocalMedia } from '@/lib/gallery/media'
import type { ClipPlayer } from '@/lib/gallery/viewer'
import { Track, TrackGaps, TrackHandle, TrackSpan } from './track'

const STEPS_PER_CLIP = 20

export function PlaybackBar({ clip, media }: { clip: ClipPlayer; media: LocalMedia }) {
  const duration = media.durationSec ?? 0
  const { t } = useTranslation()
  const seek = (seconds: number) => clip.seek(Math.min(Math.max(seconds, 0), duration))
  return (
    <View className="flex-row items-center gap-2">
      <PlayButton clip={clip} />
      <Text tabular variant="caption" className="text-on-video">
        {clockLabel(clip.position)}
      </Text>
      <Track duration={duration} onDrag={seek}>
        <TrackSpan className="h-1 rounded-full bg-on-video/25" from={0} to={duration} />
        <TrackSpan className="h-1 rounded-full bg-on-video" from={0} to={clip.position} />
        <TrackGaps gaps={media.gaps} />
        <TrackHandle
          label={t('gallery.viewer.scrubber')}
          at={clip.position}
          onStep={(by) => seek(clip.position + (by * duration) / STEPS_PER_CLIP)}
          className="h-4 w-4 rounded-full bg-on-video"
        />
      </Track>
      <Text tabular variant="caption" className="text-video-muted">
        {clockLabel(duration)}
      </Text>
      <IconButton
        variant="overlay"
        icon={clip.muted ? VolumeOff : Volume}
        label={t(clip.muted ? 'gallery.viewer.unmute' : 'gallery.viewer.mute')}
        onPress={clip.toggleMute}
      />
    </View>
  )
}

export function PlayButton({ clip }: { clip: ClipPlayer }) {
  const { t } = useTranslation()
  return (
    <IconButton
      variant="overlay"
      icon={clip.isPlaying ? Pause : Play}
      label={t(clip.isPlaying ? 'gallery.viewer.pause' : 'gallery.viewer.play')}
      onPress={clip.togglePlay}
    />
  )
}
