import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { FormColumn } from '@/components/ui/form-column'
import { Screen } from '@/components/ui/screen'
import { describeError } from '@/lib/api/request-error'
import { usePairing } from '@/lib/pairing/use-pairing'
import { CommandStep } from './command-step'
import { NameStep } from './name-step'
import { TypeStep } from './type-step'

export function AddDeviceScreen() {
  const { t } = useTranslation()
  const { offer, claimed, expired, error, pendingType, start } = usePairing()
  return (
    <Screen back title={t('devices.addDevice')}>
      <FormColumn>
        {!offer && <TypeStep pendingType={pendingType} onChoose={start} />}
        {offer && !claimed && (
          <CommandStep
            command={offer.command}
            expired={expired}
            onRetry={() => start(offer.deviceType)}
          />
        )}
        {claimed && <NameStep device={claimed} />}
        {error && <Banner text={describeError(error)} />}
      </FormColumn>
    </Screen>
  )
}
