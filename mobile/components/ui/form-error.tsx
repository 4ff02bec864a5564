import type { GlobalError } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from './banner'

/** Shows what `showRefusal` left on the form, with a retry where one can help. */
export function FormError({ error, onRetry }: { error?: GlobalError; onRetry(): void }) {
  const { t } = useTranslation()
  if (!error?.message) return null
  const retry = { label: t('common.retry'), onPress: onRetry }
  return <Banner text={error.message} action={error.type === 'transient' ? retry : undefined} />
}
