import { useLocalSearchParams } from 'expo-router'
import { UnknownDevice } from '@/components/live/unknown-device'
import { PlaybackScreen } from '@/components/playback/playback-screen'
import { useDevice } from '@/lib/devices/device-list'
import { playbackRequestSchema } from '@/lib/playback/use-playback'

export default function PlaybackRoute() {
  const params = useLocalSearchParams<{ id: string }>()
  const device = useDevice(params.id)
  const request = playbackRequestSchema.parse(params)
  if (!device) return <UnknownDevice />
  return <PlaybackScreen key={JSON.stringify(params)} device={device} request={request} />
}
