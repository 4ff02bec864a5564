import type { Device } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { DeliveryCard } from '@/components/account/delivery-card'
import { NameFields } from '@/components/devices/name-fields'
import { Button } from '@/components/ui/button'
import { CopyRow } from '@/components/ui/copy-row'
import { FormColumn } from '@/components/ui/form-column'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { askForNotifications } from '@/lib/alerts/push/permission'
import { goBack } from '@/lib/base/navigation'
import { useDevices } from '@/lib/devices/device-list'
import { useNameForm } from '@/lib/devices/use-name-form'
import { StepHeading } from './step-heading'

export function NameStep({ device }: { device: Device }) {
  const { t } = useTranslation()
  const naming = useNameForm(device, finish)
  const isFirst = useDevices().data?.every(({ id }) => id === device.id)
  return (
    <FormColumn>
      <StepHeading step={5} title={t('devices.pairing.nameTitle')} />
      <NameFields naming={naming} />
      {isFirst && <DeliveryCard />}
      <Button label={t('devices.save')} busy={naming.saving} onPress={naming.save} />
      <CopyRow label={t('devices.serial')} value={device.serial} />
      <LeaveGuard unsaved={naming.unsaved && !naming.saving} />
    </FormColumn>
  )
}

function finish() {
  goBack()
  void askForNotifications()
}
