import Constants from 'expo-constants'
import type { LucideIcon } from 'lucide-react-native'
import CircleUser from 'lucide-react-native/icons/circle-user'
import Server from 'lucide-react-native/icons/server'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useSession } from '@/lib/auth/session'
import { useNetwork } from '@/lib/network'
import { SignOutButton } from './sign-out-button'

export function AccountScreen() {
  const { t } = useTranslation()
  const { user, server } = useSession()
  const offline = useNetwork((network) => network.offline)
  if (!user) return null
  return (
    <Screen title={t('common.tabs.account')}>
      <ScrollView contentContainerClassName="w-full max-w-xl gap-4 px-4 pb-4">
        <Card>
          <Row icon={CircleUser} label={t('auth.account.signedInAs')} value={user.email} />
          <View className="ml-14 h-px bg-border" />
          <Row icon={Server} label={t('auth.account.server')} value={server}>
            <Badge
              dot={!offline}
              variant={offline ? 'neutral' : 'calm'}
              label={t(offline ? 'auth.account.unreachable' : 'auth.account.connected')}
              className="mt-2 self-start"
            />
          </Row>
        </Card>
        <SignOutButton />
        <Text variant="caption" className="text-center">
          {t('auth.account.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </Screen>
  )
}

interface RowProps {
  icon: LucideIcon
  label: string
  value: string
  children?: ReactNode
}

function Row({ icon, label, value, children }: RowProps) {
  return (
    <View className="flex-row items-center gap-4 p-4">
      <Icon as={icon} tone="muted" size={24} />
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable className="font-medium">
          {value}
        </Text>
        {children}
      </View>
    </View>
  )
}
