import Maximize from 'lucide-react-native/icons/maximize'
import Minimize from 'lucide-react-native/icons/minimize'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { MicrophoneBadge } from '@/components/ui/microphone-badge'
import type { FadingControls, FullScreen } from '@/lib/live/screen/immersive'
import type { LiveLayout } from '@/lib/live/screen/layout'
import { useDataNotice } from '@/lib/live/screen/use-data-notice'
import { useStayAwake } from '@/lib/platform/display/use-stay-awake'
import { DetailsSheet } from './details-sheet'
import { Flash } from './flash'
import { Header } from './header'
import { ImmersiveControls } from './immersive-controls'
import { Notices } from './notices'
import { Panel } from './panel'
import { PhaseMessage } from './phase-message'
import { RecordingBadge } from './recording-badge'
import { StatusOverlay } from './status-overlay'
import { touches } from './touches'

interface Props {
  layout: LiveLayout
  fullScreen: FullScreen
  controls: FadingControls
}

/** Everything but the picture. */
export function Surroundings({ layout, fullScreen, controls }: Props) {
  const { t } = useTranslation()
  const [detailsOpen, setDetailsOpen] = useState(false)
  const [shots, setShots] = useState(0)
  const dataNotice = useDataNotice()
  useStayAwake()

  const onShutter = () => setShots((count) => count + 1)
  const notices = <Notices dataNotice={dataNotice} />
  const status = <StatusOverlay onPress={() => setDetailsOpen(true)} />
  const fullScreenButton = (
    <IconButton
      variant="overlay"
      icon={fullScreen.active ? Minimize : Maximize}
      label={t(fullScreen.active ? 'live.controls.exitFullScreen' : 'live.controls.fullScreen')}
      onPress={fullScreen.toggle}
    />
  )

  return (
    <>
      {layout.kind !== 'immersive' && <Header place={layout.header} />}
      <View className="absolute" style={[layout.picture, touches.childrenOnly]}>
        <Flash shots={shots} />
        {layout.kind === 'immersive' ? (
          <ImmersiveControls {...{ controls, status, fullScreenButton, notices, onShutter }} />
        ) : (
          <>
            <View className="flex-row items-start gap-2 px-2 pt-1.5" style={touches.childrenOnly}>
              <View className="flex-1 items-start" style={touches.childrenOnly}>
                {status}
                <RecordingBadge />
                <MicrophoneBadge className="mt-1" />
              </View>
              {fullScreenButton}
            </View>
            <PhaseMessage className="flex-1 pb-3" />
          </>
        )}
      </View>
      {layout.kind !== 'immersive' && (
        <Panel place={layout.panel} notices={notices} onShutter={onShutter} />
      )}
      <DetailsSheet open={detailsOpen} onClose={() => setDetailsOpen(false)} />
    </>
  )
}
