import { RING_DURATION_MS, type Alert } from '@homecam/protocol'
import { router } from 'expo-router'
import { i18n } from '@/lib/base/i18n'
import { dialogDismissals } from '@/lib/base/navigation'
import { showToast } from '@/lib/base/toast'
import { findDevice, reloadDevices } from '@/lib/devices/device-list'
import { openLiveView } from '@/lib/live/open-live-view'
import { useNetwork } from '@/lib/platform/network'
import { markRead } from './edits'

/** Where a row, a notification and a link lead. */
export async function openAlert(alert: Alert) {
  const { deviceId: id, deviceName, type, occurredAt: at, channel } = alert
  if (!alert.read && !useNetwork.getState().offline) void markRead(alert)
  // The device may be newer than this phone's list.
  if (!findDevice(id)) await reloadDevices()
  if (!findDevice(id)) return showToast(i18n.t('alerts.deviceGone', { deviceName }))

  const isAtTheDoor = type === 'doorbell_ring' && Date.now() - Date.parse(at) < RING_DURATION_MS
  if (type === 'offline' || isAtTheDoor) return openLiveView(id)
  dialogDismissals.emit()
  router.push({ pathname: '/playback/[id]', params: { id, at, channel } })
}
