import { encodePairingCode } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { FormColumn } from '@/components/ui/form-column'
import { Text } from '@/components/ui/text'
import { describeError } from '@/lib/base/api/request-error'
import { isLoopback } from '@/lib/devices/pairing/command'
import { useClaimWait } from '@/lib/devices/pairing/token'
import type { Attempt, Pairing } from '@/lib/devices/pairing/use-pairing'
import { CommandBox } from './command-box'
import { Countdown } from './countdown'
import { DemoStandIn } from './demo-stand-in'
import { QrCode } from './qr-code'
import { StepHeading } from './step-heading'
import { Troubleshooting } from './troubleshooting'

/** Steps 3 and 4 share the screen, since the device must see the code during the wait. */
export function CodeStep({ pairing, attempt }: { pairing: Pairing; attempt: Attempt }) {
  const { t } = useTranslation()
  const { pairingToken, wifi } = attempt
  const { server, token } = pairingToken
  const { timedOut, unchecked, error } = useClaimWait(pairingToken)
  const loopback = isLoopback(server) && <Banner text={t('devices.pairing.loopback', { server })} />

  if (timedOut) {
    return (
      <FormColumn key="scrolled-to-top">
        <Troubleshooting pairing={pairing} attempt={attempt} unchecked={unchecked} />
        {loopback}
      </FormColumn>
    )
  }
  return (
    <FormColumn>
      <StepHeading step={3} title={t('devices.pairing.codeTitle')} />
      <Text className="text-muted">{t('devices.pairing.codeMessage')}</Text>
      {error && <Banner text={describeError(error)} />}
      <QrCode text={encodePairingCode({ server, token, wifi })} />
      <Countdown />
      <DemoStandIn pairingToken={pairingToken} />
      {loopback}
      {!wifi && <CommandBox pairingToken={pairingToken} />}
    </FormColumn>
  )
}
