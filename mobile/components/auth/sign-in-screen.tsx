import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { Button } from '@/components/ui/button'
import { FormColumn } from '@/components/ui/form-column'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { SignInMethod } from '@/lib/account/sign-in'
import { EndNotice } from './end-notice'
import { LeftCaptures } from './left-captures'
import { SignInForm } from './sign-in-form'

const OTHER_METHODS = ['code', 'reset', 'signUp'] as const

export function SignInScreen() {
  const { t } = useTranslation()
  const [method, setMethod] = useState<SignInMethod>('signIn')
  return (
    <Screen>
      <FormColumn className="justify-center py-10">
        <View className="mb-4 gap-2">
          <Mark size={56} />
          <Text variant="title" className="mt-3">
            {t('common.appName')}
          </Text>
          <Text className="text-muted">{t(`auth.taglines.${method}`)}</Text>
        </View>
        <EndNotice />
        <SignInForm method={method} />
        <View>
          {(method === 'signIn' ? OTHER_METHODS : (['signIn'] as const)).map((other) => (
            <Button
              key={other}
              variant="link"
              label={t(`auth.ways.${other}`)}
              onPress={() => setMethod(other)}
            />
          ))}
          <LeftCaptures />
        </View>
      </FormColumn>
    </Screen>
  )
}
