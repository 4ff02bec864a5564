import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { describeError } from '@/lib/base/api/request-error'
import { editDevice } from '@/lib/devices/edit-device'
import {
  phoneTimeZone,
  searchTimeZones,
  timeZoneLabel,
  timeZonesQuery,
} from '@/lib/devices/settings/time-zones'
import { useInstantSave } from '@/lib/devices/settings/use-instant-save'
import { SettingsSection } from './settings-section'

export function TimeZoneSection({ device, disabled }: { device: Device; disabled: boolean }) {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const { values, change, failure } = useInstantSave({ timeZone: device.timeZone }, (changes) =>
    editDevice(device.id, changes)
  )
  const { data, error } = useQuery({ ...timeZonesQuery, enabled: typed !== '' })
  const own = phoneTimeZone()
  const offered = typed
    ? searchTimeZones(data?.items ?? [], typed)
    : [...new Set([values.timeZone, own])]
  const noMatch = data && offered.length === 0 ? t('devices.timeZone.noMatch') : undefined

  function choose(timeZone: string) {
    setTyped('')
    change({ timeZone })
  }

  return (
    <SettingsSection title={t('devices.timeZone.title')} failure={failure}>
      <Field
        label={t('devices.timeZone.search')}
        hint={t('devices.timeZone.hint')}
        error={error && typed ? describeError(error) : noMatch}
        value={typed}
        readOnly={disabled}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
      <View className="flex-row flex-wrap gap-2">
        {offered.map((zone) => (
          <Chip
            key={zone}
            label={
              zone === own
                ? t('devices.timeZone.own', { zone: timeZoneLabel(zone) })
                : timeZoneLabel(zone)
            }
            selected={zone === values.timeZone}
            disabled={disabled}
            className="max-w-full"
            onPress={() => choose(zone)}
          />
        ))}
      </View>
    </SettingsSection>
  )
}
