import { AlertsScreen } from '@/components/alerts/alerts-screen'

/** Opens on top of Live View, where the tab would close it and so end a recording. */
export default function DeviceAlertsRoute() {
  return <AlertsScreen back />
}
