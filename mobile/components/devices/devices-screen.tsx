import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { LocalNetworkHint } from '@/components/devices/local-network-hint'
import { IconButton } from '@/components/ui/icon-button'
import { LoadBanner } from '@/components/ui/load-banner'
import { Screen } from '@/components/ui/screen'
import { reloadDevices, useDevices } from '@/lib/devices/device-list'
import { useNetwork } from '@/lib/platform/network'
import { DeviceGrid } from './device-grid'
import { ErasureNotice } from './erasure'
import { NoDevices } from './no-devices'

export function DevicesScreen() {
  const { t } = useTranslation()
  const { data: devices, error } = useDevices()
  const offline = useNetwork((network) => network.offline)
  const [refreshing, setRefreshing] = useState(false)

  async function refresh() {
    setRefreshing(true)
    await reloadDevices()
    setRefreshing(false)
  }

  const addDevice = () => router.push('/add-device')
  const actions = !!devices?.length && (
    <>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          icon={RefreshCw}
          label={t('devices.refresh')}
          disabled={refreshing}
          onPress={refresh}
        />
      )}
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('devices.addDevice')}
        disabled={offline}
        onPress={addDevice}
      />
    </>
  )

  return (
    <Screen title={t('common.tabs.devices')} actions={actions}>
      {devices && <LoadBanner error={error} onRetry={refresh} className="mx-4 mb-3" />}
      {offline && <LocalNetworkHint className="mx-4 mb-3" />}
      <ErasureNotice className="mx-4 mb-3" />
      <DeviceGrid
        devices={devices ?? []}
        refreshing={refreshing}
        onRefresh={refresh}
        empty={<NoDevices onAdd={addDevice} onRetry={refresh} />}
      />
    </Screen>
  )
}
