import { localeSchema } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import Languages from 'lucide-react-native/icons/languages'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Chip } from '@/components/ui/chip'
import { editProfile } from '@/lib/account/profile'
import { describeError } from '@/lib/base/api/request-error'
import { DetailRow } from './detail-row'

/** Each in its own words, so that anyone can find the way back. */
const NAMES = { en: 'English', es: 'Español' }

export function LanguageRow({ disabled }: { disabled: boolean }) {
  const { t, i18n } = useTranslation()
  const { mutate, error, isPending } = useMutation({ mutationFn: editProfile })
  return (
    <DetailRow icon={Languages} label={t('auth.account.language')}>
      <View className="flex-row flex-wrap gap-2">
        {localeSchema.options.map((locale) => (
          <Chip
            key={locale}
            label={NAMES[locale]}
            selected={locale === i18n.resolvedLanguage}
            disabled={disabled || isPending}
            onPress={() => mutate({ locale })}
          />
        ))}
      </View>
      {error && <Banner text={describeError(error)} />}
    </DetailRow>
  )
}
