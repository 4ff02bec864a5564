import { RECORDING_CAP_MS } from '@homecam/protocol'
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { setWifiOnly, useRecording, useTransfer } from '@/lib/captures'
import type { RecordingState } from '@/lib/captures/store'
import { updateMedia } from '@/lib/gallery/library'
import { useOwnMedia } from '@/lib/gallery/listing'
import { isFinished, type LocalMedia } from '@/lib/gallery/media'
import { formatPercent } from '@/lib/live/screen/facts'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { useNetwork } from '@/lib/platform/network'

/** The recording under way, or else why the last one stopped and the clip still to arrive. */
export function RecordingStatus() {
  const deviceId = useLive().device.id
  const recording = useRecording(deviceId)
  const clips = useOwnMedia({ deviceId, kind: 'clip' })
  if (recording) return <Recording {...recording} />
  const arriving = clips.find((clip) => !isFinished(clip) && clip.state !== 'failed')
  return (
    <>
      {clips[0] && <StopNotice {...clips[0]} />}
      {arriving && <Transfer {...arriving} />}
    </>
  )
}

function StopNotice({ id, state, stoppedBy, stopDismissed }: LocalMedia) {
  const { t } = useTranslation()
  if (!stoppedBy || stopDismissed || state === 'asked') return null
  const dismiss = () => updateMedia(id, { stopDismissed: true })
  return (
    <Banner
      text={t(`captures.stoppedBy.${stoppedBy}`)}
      action={{ label: t('live.controls.dismiss'), onPress: dismiss }}
    />
  )
}

function Recording({ mediaId, channel, confirmed, leadMs }: RecordingState) {
  const { t } = useTranslation()
  const { view } = useLive()
  const isElsewhere = useLiveState((state) => state.channel !== channel)
  const number = channel + 1

  function title() {
    const seconds = Math.round((leadMs ?? 0) / 1000)
    if (!confirmed) return t('captures.recording.asked')
    if (isElsewhere) return t('captures.recording.elsewhere', { number })
    if (seconds === 0) return t('captures.recording.now')
    return t(`captures.recording.${seconds > 0 ? 'lead' : 'late'}`, { count: Math.abs(seconds) })
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <Icon as={RotateCcwClock} tone="accent" />
        <View aria-live="polite" className="flex-1">
          <Text variant="label">{title()}</Text>
          <Text variant="caption">
            {t('captures.recording.cap', { minutes: RECORDING_CAP_MS / 60_000 })}
          </Text>
        </View>
      </View>
      {isElsewhere && (
        <Button
          variant="secondary"
          label={t('captures.recording.show', { number })}
          onPress={() => view.setChannel(channel)}
        />
      )}
      <WifiChoice mediaId={mediaId} />
    </Card>
  )
}

function Transfer({ id, state }: LocalMedia) {
  const { t } = useTranslation()
  const transfer = useTransfer(id)
  if (!transfer) return null
  const percent = transfer.progress === null ? undefined : Math.floor(transfer.progress * 100)
  const stage = state === 'asked' ? state : (transfer.waitingFor ?? 'running')
  const title = t(`captures.transfer.${stage}`)
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        {percent !== undefined && (
          <Text tabular variant="caption">
            {formatPercent(percent)}
          </Text>
        )}
      </View>
      {percent !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1.5 overflow-hidden rounded-full bg-border">
          <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      )}
      <WifiChoice mediaId={id} />
    </Card>
  )
}

function WifiChoice({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation()
  const mobileData = useNetwork((network) => network.mobileData)
  const transfer = useTransfer(mediaId)
  if (!mobileData || !transfer) return null
  return (
    <Button
      variant="secondary"
      label={t(
        transfer.wifiOnly ? 'captures.transfer.useMobileData' : 'captures.transfer.leaveForWifi'
      )}
      onPress={() => setWifiOnly(mediaId, !transfer.wifiOnly)}
    />
  )
}
