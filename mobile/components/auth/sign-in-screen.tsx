import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { LeftCaptures } from '@/components/gallery/left-captures'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FormColumn } from '@/components/ui/form-column'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useSession } from '@/lib/auth/session'
import { SignInForm } from './sign-in-form'

export function SignInScreen() {
  const { t } = useTranslation()
  const [signingUp, setSigningUp] = useState(false)
  const ended = useSession((session) => session.endedByServer)
  return (
    <Screen>
      <FormColumn className="justify-center py-10">
        <View className="mb-4 gap-2">
          <Mark size={56} />
          <Text variant="title" className="mt-3">
            {t('common.appName')}
          </Text>
          <Text className="text-muted">{t(signingUp ? 'auth.signUpTagline' : 'auth.tagline')}</Text>
        </View>
        {ended && <Banner text={t('common.errors.signed_out')} />}
        <SignInForm signingUp={signingUp} />
        <Button
          variant="link"
          label={t(signingUp ? 'auth.toSignIn' : 'auth.toSignUp')}
          onPress={() => setSigningUp(!signingUp)}
        />
        <LeftCaptures />
      </FormColumn>
    </Screen>
  )
}
