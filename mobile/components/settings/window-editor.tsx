import Trash from 'lucide-react-native/icons/trash'
import { useController, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { FormField } from '@/components/ui/form-field'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { typedTimeSchema } from '@/lib/devices/settings/typed-time'
import type { ScheduleForm } from '@/lib/devices/settings/use-schedule-form'

const DAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const
const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0] as const
const EDGES = ['start', 'end'] as const

interface Props {
  scheduling: ScheduleForm
  index: number
  disabled: boolean
  onRemove(): void
}

export function WindowEditor({ scheduling, index, disabled, onRemove }: Props) {
  const { t } = useTranslation()
  const { control } = scheduling.form
  const days = useController({ control, name: `windows.${index}.days` }).field
  const typed = useWatch({ control, name: [`windows.${index}.start`, `windows.${index}.end`] })
  const errors = useFormState({ control }).errors.windows?.[index]
  const [start, end] = typed.map((text) => typedTimeSchema.safeParse(text).data)
  const number = index + 1

  function toggle(day: number) {
    const others = days.value.filter((chosen) => chosen !== day)
    days.onChange(days.value.includes(day) ? others : [...others, day].sort())
  }

  return (
    <View className="gap-2 border-t border-border pt-1">
      <View className="flex-row items-center justify-between">
        <Text className="font-semibold">{t('devices.schedule.window', { number })}</Text>
        <IconButton
          icon={Trash}
          label={t('devices.schedule.remove', { number })}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row flex-wrap gap-1">
        {MONDAY_TO_SUNDAY.map((day) => (
          <Chip
            key={day}
            label={t(`devices.schedule.days.${DAY_NAMES[day]}`)}
            selected={days.value.includes(day)}
            disabled={disabled}
            className="px-0"
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      {errors?.days && (
        <Text role="alert" variant="caption" className="text-accent">
          {t('devices.schedule.noDays')}
        </Text>
      )}
      <View className="flex-row gap-3">
        {EDGES.map((edge) => (
          <View key={edge} className="flex-1">
            <FormField
              control={control}
              name={`windows.${index}.${edge}`}
              label={t(`devices.schedule.${edge}`)}
              error={errors?.[edge] && t('devices.schedule.badTime')}
              keyboardType="numbers-and-punctuation"
              autoComplete="off"
              autoCorrect={false}
              selectTextOnFocus
              readOnly={disabled}
              onSubmitEditing={scheduling.save}
            />
          </View>
        ))}
      </View>
      {start && end && (
        <Text variant="caption">
          {t(start < end ? 'devices.schedule.sameDay' : 'devices.schedule.overnight', {
            start,
            end,
          })}
        </Text>
      )}
    </View>
  )
}
