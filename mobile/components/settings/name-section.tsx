import { useTranslation } from 'react-i18next'
import { NameFields } from '@/components/devices/name-fields'
import { Button } from '@/components/ui/button'
import type { NameForm } from '@/lib/devices/use-name-form'
import { SettingsSection } from './settings-section'

export function NameSection({ naming, disabled }: { naming: NameForm; disabled: boolean }) {
  const { t } = useTranslation()
  return (
    <SettingsSection title={t('devices.settings.nameTitle')}>
      <NameFields naming={naming} disabled={disabled} />
      {naming.unsaved && (
        <Button
          label={t('devices.save')}
          busy={naming.saving}
          disabled={disabled}
          onPress={naming.save}
        />
      )}
    </SettingsSection>
  )
}
