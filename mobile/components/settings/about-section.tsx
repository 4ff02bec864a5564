import type { Device } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { CopyRow } from '@/components/ui/copy-row'
import { SettingsSection } from './settings-section'

export function AboutSection({ device }: { device: Device }) {
  const { t } = useTranslation()
  return (
    <SettingsSection title={t(`devices.types.${device.type}`)}>
      <CopyRow label={t('live.facts.firmware')} value={device.firmware} />
      <CopyRow label={t('devices.serial')} value={device.serial} />
    </SettingsSection>
  )
}
