import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { describeError, RequestError } from '@/lib/base/api/request-error'
import { useNetwork } from '@/lib/platform/network'
import { Banner } from './banner'

interface Props {
  error: Error | null
  onRetry(): unknown
  className: string
}

/** Why a list may be out of date. A server that has lost its storage also drops the socket. */
export function LoadBanner({ error, onRetry, className }: Props) {
  const { t } = useTranslation()
  const offline = useNetwork((network) => network.offline)
  const wasAnswered = error instanceof RequestError && error.status !== null
  if (offline && !wasAnswered) {
    return <Banner icon={WifiOff} text={t('common.offline')} className={className} />
  }
  if (!error) return null
  const retry = { label: t('common.retry'), onPress: onRetry }
  return <Banner text={describeError(error)} action={retry} className={className} />
}
