import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { CopyRow } from '@/components/ui/copy-row'
import { Text } from '@/components/ui/text'
import { describeError } from '@/lib/base/api/request-error'
import type { Attempt, Pairing } from '@/lib/devices/pairing/use-pairing'
import { StepHeading } from './step-heading'

const CHECKS = ['running', 'code', 'wifi', 'server', 'bound'] as const

interface Props {
  pairing: Pairing
  attempt: Attempt
  /** The last look for the device got no answer. */
  unchecked: boolean
}

export function Troubleshooting({ pairing, attempt, unchecked }: Props) {
  const { t } = useTranslation()
  const { pairingToken, wifi } = attempt
  const checks = CHECKS.filter((check) => wifi || check !== 'wifi')
  return (
    <>
      <StepHeading step={4} title={t('devices.pairing.timeout.title')} />
      <Text role="alert" className="text-muted">
        {t(`devices.pairing.timeout.${unchecked ? 'unchecked' : 'message'}`)}
      </Text>
      <Card className="gap-3 p-4">
        {checks.map((check, index) => (
          <View key={check} className="flex-row gap-3">
            <Text tabular variant="label" className="text-muted">
              {index + 1}
            </Text>
            <Text className="flex-1 text-sm">
              {t(`devices.pairing.timeout.checks.${check}`, { server: pairingToken.server })}
            </Text>
          </View>
        ))}
      </Card>
      {pairing.error && <Banner text={describeError(pairing.error)} />}
      <Button
        label={t('common.retry')}
        busy={pairing.busy}
        onPress={() => pairing.showCode(pairingToken.deviceType, wifi)}
      />
      <CopyRow label={t('devices.pairing.token')} value={pairingToken.token} />
    </>
  )
}
