import type { Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { useColors } from '@/lib/base/theme/use-colors'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
  invalid?: boolean
}

export function Input({ invalid, className, ...props }: InputProps) {
  const colors = useColors()
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      className={cn(
        'min-h-12 rounded-lg border bg-panel px-3 py-2 text-[16px] text-ink',
        invalid ? 'border-accent' : 'border-muted/60 focus:border-ink',
        props.readOnly && 'border-border text-muted',
        className
      )}
      {...props}
    />
  )
}
