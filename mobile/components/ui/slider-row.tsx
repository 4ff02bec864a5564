import Slider from '@react-native-community/slider'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useColors } from '@/lib/base/theme/use-colors'
import { IconButton } from './icon-button'
import { Text } from './text'

interface Props {
  label: string
  hint: string
  value: number
  min: number
  max: number
  disabled?: boolean
  onChange(value: number): void
}

/** Whole numbers. The buttons are for keyboards, which the slider ignores in a browser. */
export function SliderRow({ label, hint, value, min, max, disabled, onChange }: Props) {
  const { t } = useTranslation()
  const { accent, border } = useColors()
  return (
    <View className="pt-2">
      <View className="flex-row justify-between gap-3">
        <Text className="shrink">{label}</Text>
        <Text tabular className="font-semibold">
          {t('devices.slider.value', { value, max })}
        </Text>
      </View>
      <Text variant="caption">{hint}</Text>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={Minus}
          label={t('devices.slider.less', { label })}
          disabled={disabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          aria-label={label}
          tapToSeek
          step={1}
          minimumValue={min}
          maximumValue={max}
          value={value}
          disabled={disabled}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={border}
          thumbTintColor={accent}
          style={{ flex: 1, height: 44 }}
          onSlidingComplete={onChange}
        />
        <IconButton
          icon={Plus}
          label={t('devices.slider.more', { label })}
          disabled={disabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  )
}
