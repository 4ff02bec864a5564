import { useLocalSearchParams } from 'expo-router'
import { UnknownDevice } from '@/components/live/unknown-device'
import { SettingsScreen } from '@/components/settings/settings-screen'
import { useDevice } from '@/lib/devices/device-list'

export default function SettingsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const device = useDevice(id)
  return device ? <SettingsScreen key={device.id} device={device} /> : <UnknownDevice />
}
