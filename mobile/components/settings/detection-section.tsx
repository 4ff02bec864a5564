import {
  detectionTypeSchema,
  MAX_SENSITIVITY,
  MIN_SENSITIVITY,
  type ChannelStatus,
  type DetectionSettings,
  type DetectionType,
} from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { SliderRow } from '@/components/ui/slider-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { saveSettings } from '@/lib/devices/settings/settings'
import { useInstantSave } from '@/lib/devices/settings/use-instant-save'
import { SettingsSection } from './settings-section'

interface Props {
  settings: DetectionSettings
  channels: ChannelStatus[]
  disabled: boolean
}

export function DetectionSection({ settings, channels, disabled }: Props) {
  const { t } = useTranslation()
  const { values, change, failure } = useInstantSave(settings, (changes) =>
    saveSettings(settings.deviceId, changes)
  )

  function problemWith(type: DetectionType) {
    if (channels.some(({ failedDetections }) => failedDetections?.includes(type))) {
      return t(`devices.settings.${type === 'crying' ? 'noCryingModel' : 'modelFailed'}`)
    }
    const isSilent =
      channels.length > 0 && channels.every(({ size, hasSound }) => size && !hasSound)
    return type === 'crying' && isSilent ? t('devices.settings.noSound') : undefined
  }

  return (
    <SettingsSection
      title={t('devices.settings.detection')}
      failure={failure}
      className="gap-0 py-1">
      {detectionTypeSchema.options.map((type) => (
        <SwitchRow
          key={type}
          label={t(`devices.settings.detections.${type}`)}
          hint={values[type] ? problemWith(type) : undefined}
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
