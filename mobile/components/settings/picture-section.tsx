import { orientationSchema, type Device } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { editDevice } from '@/lib/devices/edit-device'
import { useInstantSave } from '@/lib/devices/settings/use-instant-save'
import { SettingsSection } from './settings-section'

const ROTATIONS = [...orientationSchema.shape.rotation.values]

export function PictureSection({ device, disabled }: { device: Device; disabled: boolean }) {
  const { t } = useTranslation()
  const { values, change, failure } = useInstantSave(device.orientation, (orientation) =>
    editDevice(device.id, { orientation })
  )
  return (
    <SettingsSection title={t('devices.settings.picture')} failure={failure}>
      <View>
        <Text>{t('devices.settings.rotate')}</Text>
        <Text variant="caption">{t('devices.settings.rotateHint')}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {ROTATIONS.map((rotation) => (
          <Chip
            key={rotation}
            label={t('devices.settings.degrees', { rotation })}
            selected={values.rotation === rotation}
            disabled={disabled}
            className="grow px-2"
            onPress={() => change({ rotation })}
          />
        ))}
      </View>
      <SwitchRow
        label={t('devices.settings.flip')}
        value={values.flipped}
        disabled={disabled}
        onChange={(flipped) => change({ flipped })}
      />
    </SettingsSection>
  )
}
