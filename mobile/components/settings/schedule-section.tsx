import { MAX_SCHEDULE_WINDOWS } from '@homecam/protocol'
import Plus from 'lucide-react-native/icons/plus'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormError } from '@/components/ui/form-error'
import { Text } from '@/components/ui/text'
import { timeZoneLabel } from '@/lib/devices/settings/time-zones'
import type { ScheduleForm } from '@/lib/devices/settings/use-schedule-form'
import { SettingsSection } from './settings-section'
import { WindowEditor } from './window-editor'

const EVERY_NIGHT = { days: [0, 1, 2, 3, 4, 5, 6], start: '22:00', end: '06:00' }

interface Props {
  scheduling: ScheduleForm
  timeZone: string
  disabled: boolean
}

export function ScheduleSection({ scheduling, timeZone, disabled }: Props) {
  const { t } = useTranslation()
  const { form, save, error, unsaved, saving } = scheduling
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'windows' })
  const locked = disabled || saving
  return (
    <SettingsSection title={t('devices.schedule.title')}>
      <Text className="text-sm text-muted">
        {t(fields.length > 0 ? 'devices.schedule.limited' : 'devices.schedule.always', {
          timeZone: timeZoneLabel(timeZone),
        })}
      </Text>
      {fields.map(({ id }, index) => (
        <WindowEditor
          key={id}
          scheduling={scheduling}
          index={index}
          disabled={locked}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_SCHEDULE_WINDOWS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('devices.schedule.add')}
          disabled={locked}
          onPress={() => append(EVERY_NIGHT, { shouldFocus: false })}
        />
      )}
      <FormError error={error} onRetry={save} />
      {unsaved && (
        <Button
          label={t('devices.schedule.save')}
          busy={saving}
          disabled={disabled}
          onPress={save}
        />
      )}
    </SettingsSection>
  )
}
