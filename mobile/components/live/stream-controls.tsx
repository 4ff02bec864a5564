import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/lib/base/toast'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { sourceOf } from '@/lib/live/screen/picture'
import { RoundControl } from './round-control'

export function SoundControl({ overPicture }: { overPicture?: boolean }) {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const muted = useLiveState((state) => state.muted)
  const silent = useLiveState((state) => {
    const source = sourceOf(state, device)
    // A source that has sent no frame yet may still turn out to have sound.
    return Boolean(source?.size) && !source?.hasSound
  })

  if (silent) {
    return (
      <RoundControl
        dimmed
        face={VolumeOff}
        label={t('live.controls.noSound')}
        overPicture={overPicture}
        onPress={() => showToast(t('live.refused.sound'))}
      />
    )
  }
  return (
    <RoundControl
      face={muted ? VolumeX : Volume2}
      label={t(muted ? 'live.controls.unmute' : 'live.controls.mute')}
      overPicture={overPicture}
      onPress={() => view.setMuted(!muted)}
    />
  )
}

export function QualityControl({ overPicture }: { overPicture?: boolean }) {
  const { t } = useTranslation()
  const { view } = useLive()
  const quality = useLiveState((state) => state.quality)
  const name = t(`live.qualities.${quality}`)
  return (
    <RoundControl
      face={name}
      label={t('live.controls.qualityIs', { quality: name })}
      caption={t('live.controls.quality')}
      overPicture={overPicture}
      onPress={() => view.setQuality(quality === 'hd' ? 'sd' : 'hd')}
    />
  )
}
