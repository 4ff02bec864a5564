import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { showToast } from '@/lib/toast'
import { StepHeading } from './step-heading'

const MONOSPACE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) }

interface Props {
  command: string[]
  expired: boolean
  onRetry(): void
}

export function CommandStep({ command, expired, onRetry }: Props) {
  const { t } = useTranslation()

  async function copy() {
    const copied = await setStringAsync(command.join(' '))
    showToast(t(copied ? 'devices.pairing.copied' : 'devices.pairing.copyFailed'))
  }

  return (
    <>
      <StepHeading step={2} title={t('devices.pairing.commandTitle')} />
      {expired ? (
        <Banner
          text={t('devices.pairing.expired')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <>
          <Text className="text-muted">{t('devices.pairing.commandMessage')}</Text>
          <Card className="bg-video p-3">
            <Text selectable className="text-[13px] leading-6 text-on-video" style={MONOSPACE}>
              {command.join(' \\\n')}
            </Text>
          </Card>
          <Text variant="caption">{t('devices.pairing.sourceHint')}</Text>
          <Button icon={Copy} label={t('devices.pairing.copy')} onPress={copy} />
          <View className="mt-2 flex-row items-center justify-center gap-3">
            <Spinner />
            <Text className="shrink text-muted">{t('devices.pairing.waiting')}</Text>
          </View>
        </>
      )}
    </>
  )
}
