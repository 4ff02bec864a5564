import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useTranslation } from 'react-i18next'
import { Linking, Platform } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { useNetwork } from '@/lib/platform/network'

/**
 * For when the server does not answer. A refused Local Network permission fails a request as no
 * connection would, and any host name may be on the local network, so this only names the chance.
 */
export function LocalNetworkHint({ className }: { className?: string }) {
  const { t } = useTranslation()
  const mobileData = useNetwork((network) => network.mobileData)
  if (Platform.OS !== 'ios' || mobileData) return null
  return (
    <Banner
      icon={ShieldAlert}
      text={t('auth.localNetwork')}
      action={{ label: t('gallery.save.openSettings'), onPress: () => Linking.openSettings() }}
      className={className}
    />
  )
}
