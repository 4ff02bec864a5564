import { firstFault, hasPicture, type Device } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { formatRelative } from '@/lib/base/format'
import { useNow } from '@/lib/base/use-now'
import { useNetwork } from '@/lib/platform/network'

const CLOCK_STEP_MS = 30_000

export function useCardTexts(device: Device) {
  const { t } = useTranslation()
  const now = useNow(CLOCK_STEP_MS)
  const phoneOffline = useNetwork((network) => network.offline)
  const battery = device.batteryPct !== null && t('devices.battery', { percent: device.batteryPct })

  if (device.status !== 'online') {
    const trouble = device.offlineCause
      ? t(`devices.faults.${device.offlineCause}`)
      : t('devices.lastSeen', { when: formatRelative(device.lastSeenAt, now) })
    return { online: false, status: t('devices.offline'), trouble, battery }
  }
  if (!phoneOffline && !hasPicture(device.channels)) {
    const fault = firstFault(device.channels)
    const trouble = t(fault ? `devices.faults.${fault}` : 'live.phases.source_starting')
    return { online: false, status: t('live.noPicture'), trouble, battery }
  }
  return {
    online: !phoneOffline,
    // Without the server, nobody knows whether it still is.
    status: t(phoneOffline ? 'devices.wasOnline' : 'devices.online'),
    pictureAge: device.thumbnailAt && formatRelative(device.thumbnailAt, now),
    battery,
  }
}
