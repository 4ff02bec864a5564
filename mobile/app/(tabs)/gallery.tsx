import { GalleryScreen } from '@/components/gallery/gallery-screen'

export default function GalleryRoute() {
  return <GalleryScreen />
}
