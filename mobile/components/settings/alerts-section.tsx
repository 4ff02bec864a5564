import type { DetectionSettings } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/ui/switch-row'
import { saveSettings } from '@/lib/devices/settings/settings'
import { useInstantSave } from '@/lib/devices/settings/use-instant-save'
import { SettingsSection } from './settings-section'

interface Props {
  settings: DetectionSettings
  disabled: boolean
}

export function AlertsSection({ settings, disabled }: Props) {
  const { t } = useTranslation()
  const { values, change, failure } = useInstantSave(settings, (changes) =>
    saveSettings(settings.deviceId, changes)
  )
  return (
    <SettingsSection title={t('common.tabs.alerts')} failure={failure}>
      <SwitchRow
        label={t('devices.settings.alerts')}
        hint={t('devices.settings.alertsHint')}
        value={values.alertsEnabled}
        disabled={disabled}
        onChange={(alertsEnabled) => change({ alertsEnabled })}
      />
    </SettingsSection>
  )
}
