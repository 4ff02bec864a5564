import Constants from 'expo-constants'
import CircleUser from 'lucide-react-native/icons/circle-user'
import Server from 'lucide-react-native/icons/server'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { FormColumn } from '@/components/ui/form-column'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useSession } from '@/lib/base/session'
import { useNetwork } from '@/lib/platform/network'
import { DeleteAccount } from './delete-account'
import { DeliveryCard } from './delivery-card'
import { DetailRow, RowDivider } from './detail-row'
import { LanguageRow } from './language-row'
import { NameForm } from './name-form'
import { NotificationsRow } from './notifications-row'
import { ProtectCaptures } from './protect-captures'
import { SignOutButton } from './sign-out-button'

export function AccountScreen() {
  const { t } = useTranslation()
  const session = useSession()
  const offline = useNetwork((network) => network.offline)
  if (!session.user) return null
  const { user, server } = session
  return (
    <Screen title={t('common.tabs.account')}>
      {offline && <Banner icon={WifiOff} text={t('common.offline')} className="mx-4 mb-3" />}
      <FormColumn className="pt-0">
        <Card>
          <DetailRow icon={CircleUser} label={t('auth.account.signedInAs')} value={user.email}>
            <NameForm displayName={user.displayName} disabled={offline} />
          </DetailRow>
          <RowDivider />
          <DetailRow icon={Server} label={t('auth.account.server')} value={server}>
            <Badge
              dot={!offline}
              variant={offline ? 'neutral' : 'calm'}
              label={t(offline ? 'auth.account.unreachable' : 'auth.account.connected')}
              className="self-start"
            />
          </DetailRow>
        </Card>
        <Card>
          <NotificationsRow />
          <RowDivider />
          <LanguageRow disabled={offline} />
        </Card>
        <DeliveryCard />
        <ProtectCaptures signIn={session} disabled={offline} />
        <SignOutButton />
        <DeleteAccount disabled={offline} />
        <Text variant="caption" className="text-center">
          {t('auth.account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </FormColumn>
    </Screen>
  )
}
