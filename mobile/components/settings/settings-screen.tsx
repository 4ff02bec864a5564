import type { Device } from '@homecam/protocol'
import { useMutation, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { FormColumn } from '@/components/ui/form-column'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Screen } from '@/components/ui/screen'
import { Spinner } from '@/components/ui/spinner'
import { describeError } from '@/lib/base/api/request-error'
import { showToast } from '@/lib/base/toast'
import { removeDevice } from '@/lib/devices/edit-device'
import { settingsQuery } from '@/lib/devices/settings/settings'
import { useScheduleForm } from '@/lib/devices/settings/use-schedule-form'
import { useNameForm } from '@/lib/devices/use-name-form'
import { useNetwork } from '@/lib/platform/network'
import { AboutSection } from './about-section'
import { AlertsSection } from './alerts-section'
import { CardSection } from './card-section'
import { CloudSection } from './cloud-section'
import { DetectionSection } from './detection-section'
import { NameSection } from './name-section'
import { PictureSection } from './picture-section'
import { RemoveButton } from './remove-button'
import { ScheduleSection } from './schedule-section'
import { TimeZoneSection } from './time-zone-section'

export function SettingsScreen({ device }: { device: Device }) {
  const { t } = useTranslation()
  const offline = useNetwork((network) => network.offline)
  const query = useQuery({ ...settingsQuery(device.id), enabled: !offline })
  const settings = query.data
  const naming = useNameForm(device, () => showToast(t('devices.settings.saved')))
  const scheduling = useScheduleForm(device.id, settings?.schedule)
  // The mutation's own state renders a moment late, and the guard must be off by then.
  const [leaving, setLeaving] = useState(false)
  const removal = useMutation({
    mutationFn: (erase: boolean) => removeDevice(device, erase),
    onError: () => setLeaving(false),
    onSuccess: () => router.dismissTo('/'),
  })
  const disabled = offline || leaving

  function remove(erase: boolean) {
    setLeaving(true)
    removal.mutate(erase)
  }

  return (
    <Screen back title={t('devices.settings.title')} subtitle={device.name}>
      {offline && (
        <Banner icon={WifiOff} text={t('devices.settings.offline')} className="mx-4 mb-1" />
      )}
      <FormColumn className="gap-6 pt-2">
        {!offline && device.status === 'offline' && (
          <Banner text={t('devices.settings.deviceOffline')} />
        )}
        <NameSection naming={naming} disabled={disabled} />
        {query.isLoading && <Spinner />}
        {!offline && query.error && (
          <Banner
            text={describeError(query.error)}
            action={{ label: t('common.retry'), onPress: () => query.refetch() }}
          />
        )}
        {settings && (
          <>
            <AlertsSection settings={settings} disabled={disabled} />
            <DetectionSection settings={settings} channels={device.channels} disabled={disabled} />
            <ScheduleSection
              scheduling={scheduling}
              timeZone={device.timeZone}
              disabled={disabled}
            />
            <TimeZoneSection device={device} disabled={disabled} />
          </>
        )}
        <CloudSection deviceId={device.id} disabled={disabled} />
        <CardSection device={device} disabled={disabled} />
        <PictureSection device={device} disabled={disabled} />
        <AboutSection device={device} />
        {removal.error && <Banner text={describeError(removal.error)} />}
        <RemoveButton device={device} busy={leaving} disabled={offline} onConfirm={remove} />
      </FormColumn>
      <LeaveGuard unsaved={!leaving && (naming.unsaved || scheduling.unsaved)} />
    </Screen>
  )
}
