import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/lib/base/toast'
import { useLive } from '@/lib/live/screen/live-context'
import { startRecording, stopRecording, takeSnapshot } from './index'

export function useCaptureActions(onShutter: () => void) {
  const { t } = useTranslation()
  const { device, view } = useLive()

  const refuse = (reason: string) => {
    void notificationAsync(NotificationFeedbackType.Warning)
    showToast(reason)
  }

  return {
    snapshot() {
      const moment = view.moment()
      if (!moment) return refuse(t('captures.notLive.snapshot'))
      takeSnapshot(device, moment)
      onShutter()
      void impactAsync(ImpactFeedbackStyle.Light)
    },
    record() {
      const moment = view.moment()
      if (!moment) return refuse(t('captures.notLive.record'))
      startRecording(device, moment)
      void impactAsync(ImpactFeedbackStyle.Medium)
    },
    stop() {
      stopRecording(device.id)
      void impactAsync(ImpactFeedbackStyle.Medium)
    },
  }
}
