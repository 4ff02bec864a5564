import { useLocalSearchParams } from 'expo-router'
import { LiveScreen } from '@/components/live/live-screen'
import { UnknownDevice } from '@/components/live/unknown-device'
import { useDevice } from '@/lib/devices/device-list'

export default function LiveRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const device = useDevice(id)
  return device ? <LiveScreen key={device.id} device={device} /> : <UnknownDevice />
}
