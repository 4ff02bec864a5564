import {
  detectionTypeSchema,
  MAX_SENSITIVITY,
  MIN_SENSITIVITY,
  type DetectionSettings,
} from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { SliderRow } from '@/components/ui/slider-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { saveSettings } from '@/lib/settings/settings'
import { useInstantSave } from '@/lib/settings/use-instant-save'
import { SettingsSection } from './settings-section'

interface Props {
  settings: DetectionSettings
  disabled: boolean
}

export function DetectionSection({ settings, disabled }: Props) {
  const { t } = useTranslation()
  const { values, change, failure } = useInstantSave(settings, (changes) =>
    saveSettings(settings.deviceId, changes)
  )
  return (
    <SettingsSection
      title={t('devices.settings.detection')}
      failure={failure}
      className="gap-0 py-1">
      {detectionTypeSchema.options.map((type) => (
        <SwitchRow
          key={type}
          label={t(`devices.settings.detections.${type}`)}
          value={values[type]}
          disabled={disabled}
          onChange={(on) => change({ [type]: on })}
        />
      ))}
      <SliderRow
        label={t('devices.settings.sensitivity')}
        hint={t('devices.settings.sensitivityHint')}
        min={MIN_SENSITIVITY}
        max={MAX_SENSITIVITY}
        value={values.sensitivity}
        disabled={disabled}
        onChange={(sensitivity) => change({ sensitivity })}
      />
    </SettingsSection>
  )
}
