import type { DeviceType } from '@homecam/protocol'
import type { LucideIcon } from 'lucide-react-native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Cctv from 'lucide-react-native/icons/cctv'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Webcam from 'lucide-react-native/icons/webcam'

export const DEVICE_ICONS: Record<DeviceType, LucideIcon> = {
  camera: Cctv,
  ptz_camera: Webcam,
  doorbell: BellRing,
  recorder: HardDrive,
}
