import type { DeviceType } from '@homecam/protocol'
import Wifi from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { FormColumn } from '@/components/ui/form-column'
import { FormField } from '@/components/ui/form-field'
import { Text } from '@/components/ui/text'
import { describeError } from '@/lib/base/api/request-error'
import type { Pairing } from '@/lib/devices/pairing/use-pairing'
import { StepHeading } from './step-heading'

export function WifiStep({ pairing, deviceType }: { pairing: Pairing; deviceType: DeviceType }) {
  const { t } = useTranslation()
  const { wifiForm: form, showCode, busy, error } = pairing
  const submit = form.handleSubmit((wifi) => showCode(deviceType, wifi))
  const verbatim = {
    control: form.control,
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
  } as const
  return (
    <FormColumn>
      <StepHeading step={2} title={t('devices.pairing.wifi.title')} />
      <Banner icon={Wifi} text={t('devices.pairing.wifi.band')} />
      <FormField
        {...verbatim}
        name="name"
        label={t('devices.pairing.wifi.name')}
        hint={t('devices.pairing.wifi.nameHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {/* Not masked, or a password manager would take it for the account's new password. */}
      <FormField
        {...verbatim}
        name="password"
        label={t('devices.pairing.wifi.password')}
        hint={t('devices.pairing.wifi.passwordHint')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {error && <Banner text={describeError(error)} />}
      <Button label={t('devices.pairing.wifi.next')} busy={busy} onPress={submit} />
      <Button
        variant="secondary"
        label={t('devices.pairing.wifi.skip')}
        disabled={busy}
        onPress={() => showCode(deviceType)}
      />
      <Text variant="caption" className="text-center">
        {t('devices.pairing.wifi.skipHint')}
      </Text>
    </FormColumn>
  )
}
