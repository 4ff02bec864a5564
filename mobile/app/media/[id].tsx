import { useLocalSearchParams } from 'expo-router'
import { ViewerScreen } from '@/components/gallery/viewer-screen'
import type { MediaKind } from '@/lib/gallery/media'

export default function MediaRoute() {
  const { id, deviceId, kind } = useLocalSearchParams<{
    id: string
    deviceId?: string
    kind?: MediaKind
  }>()
  return <ViewerScreen id={id} filter={{ deviceId, kind }} />
}
