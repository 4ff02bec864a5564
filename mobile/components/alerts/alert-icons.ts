import type { AlertType } from '@homecam/protocol'
import type { LucideIcon } from 'lucide-react-native'
import Activity from 'lucide-react-native/icons/activity'
import Baby from 'lucide-react-native/icons/baby'
import BellRing from 'lucide-react-native/icons/bell-ring'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import PhoneMissed from 'lucide-react-native/icons/phone-missed'
import ScanFace from 'lucide-react-native/icons/scan-face'
import WifiOff from 'lucide-react-native/icons/wifi-off'

export const ALERT_ICONS: Record<AlertType, LucideIcon> = {
  motion: Activity,
  human: PersonStanding,
  face: ScanFace,
  crying: Baby,
  doorbell_ring: BellRing,
  missed_call: PhoneMissed,
  offline: WifiOff,
}
