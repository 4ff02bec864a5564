import Cctv from 'lucide-react-native/icons/cctv'
import Plus from 'lucide-react-native/icons/plus'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Spinner } from '@/components/ui/spinner'
import { describeError } from '@/lib/base/api/request-error'
import { useDevices } from '@/lib/devices/device-list'
import { useNetwork } from '@/lib/platform/network'

/** Why the list is empty: there are no devices, or they have not loaded. */
export function NoDevices({ onAdd, onRetry }: { onAdd(): void; onRetry(): void }) {
  const { t } = useTranslation()
  const { data: devices, error } = useDevices()
  const offline = useNetwork((network) => network.offline)
  if (devices) {
    return (
      <EmptyState icon={Cctv} title={t('devices.emptyTitle')} message={t('devices.emptyMessage')}>
        <Button
          icon={Plus}
          label={t('devices.add')}
          disabled={offline}
          className="px-8"
          onPress={onAdd}
        />
      </EmptyState>
    )
  }
  if (!error) return <Spinner size="large" className="grow" />
  return (
    <EmptyState icon={WifiOff} title={t('devices.failedTitle')} message={describeError(error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}
