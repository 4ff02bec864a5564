import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { keepOutOfReports } from '@/lib/base/sentry'
import { Input, type InputProps } from './input'
import { Text } from './text'

export interface FieldProps extends InputProps {
  label: string
  hint?: string
  error?: string
  /** A button inside the field's right edge. */
  accessory?: ReactNode
}

export function Field({ label, hint, error, accessory, ...props }: FieldProps) {
  useEffect(() => keepOutOfReports(label, props.value ?? ''), [label, props.value])
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="justify-center">
        <Input
          aria-label={label}
          invalid={!!error}
          className={accessory ? 'pr-12' : ''}
          {...props}
        />
        {accessory && <View className="absolute right-0.5">{accessory}</View>}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" className="text-accent">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  )
}
