import Camera from 'lucide-react-native/icons/camera'
import Square from 'lucide-react-native/icons/square'
import Video from 'lucide-react-native/icons/video'
import { useTranslation } from 'react-i18next'
import { useRecording } from '@/lib/captures'
import { useCaptureActions } from '@/lib/captures/use-capture-actions'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { RoundControl } from './round-control'

interface Props {
  overPicture?: boolean
  onShutter(): void
}

export function CaptureControls({ overPicture, onShutter }: Props) {
  const { t } = useTranslation()
  const actions = useCaptureActions(onShutter)
  const isLive = useLiveState((state) => state.phase === 'live')
  const recording = useRecording(useLive().device.id)
  const recordProps = recording
    ? {
        face: Square,
        filled: true,
        label: t('live.controls.stopRecording'),
        caption: t('live.controls.stop'),
        onPress: actions.stop,
      }
    : { face: Video, label: t('live.controls.record'), dimmed: !isLive, onPress: actions.record }

  return (
    <>
      <RoundControl
        large
        face={Camera}
        label={t('live.controls.snapshot')}
        dimmed={!isLive}
        overPicture={overPicture}
        onPress={actions.snapshot}
      />
      <RoundControl large variant="primary" overPicture={overPicture} {...recordProps} />
    </>
  )
}
