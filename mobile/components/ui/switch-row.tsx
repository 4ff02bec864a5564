import { Platform, Pressable, Switch, View } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { useColors } from '@/lib/base/theme/use-colors'
import { Text } from './text'

interface Props {
  label: string
  hint?: string
  value: boolean
  disabled?: boolean
  onChange(value: boolean): void
}

/** The words are a target too, since a switch alone is smaller than a thumb. */
export function SwitchRow({ label, hint, value, disabled, onChange }: Props) {
  const { accent, muted, 'on-video': thumb } = useColors()
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        className={cn('min-h-11 flex-1 justify-center active:opacity-60', disabled && 'opacity-40')}
        onPress={() => onChange(!value)}>
        <Text>{label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        trackColor={{ true: accent, false: `${muted}99` }}
        thumbColor={thumb}
        {...Platform.select({ web: { activeThumbColor: thumb, style: { height: 26 } } })}
        onValueChange={onChange}
      />
    </View>
  )
}
