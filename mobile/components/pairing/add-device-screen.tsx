import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/ui/screen'
import { usePreventLeaving } from '@/lib/base/navigation'
import { usePairing, type Pairing } from '@/lib/devices/pairing/use-pairing'
import { CodeStep } from './code-step'
import { NameStep } from './name-step'
import { TypeStep } from './type-step'
import { WifiStep } from './wifi-step'

export function AddDeviceScreen() {
  const { t } = useTranslation()
  const pairing = usePairing()
  const { claimed } = pairing
  return (
    <Screen back title={t('devices.addDevice')}>
      {claimed ? <NameStep device={claimed} /> : <StepBeforeClaim pairing={pairing} />}
    </Screen>
  )
}

function StepBeforeClaim({ pairing }: { pairing: Pairing }) {
  const { step } = pairing
  usePreventLeaving(step.name !== 'type', pairing.stepBack)
  if (step.name === 'type') return <TypeStep onChoose={pairing.askForWifi} />
  if (step.name === 'wifi') return <WifiStep pairing={pairing} deviceType={step.deviceType} />
  return <CodeStep key={step.startedAt} pairing={pairing} attempt={step.attempt} />
}
