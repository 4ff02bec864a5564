import type { LucideIcon } from 'lucide-react-native'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/cn'
import { buttonContent, buttonSurface, type ButtonVariant } from './button-variants'
import { Icon } from './icon'
import { Spinner } from './spinner'
import { Text } from './text'

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  variant?: ButtonVariant
  icon?: LucideIcon
  busy?: boolean
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  className,
  ...props
}: Props) {
  const { tone, text } = buttonContent[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        buttonSurface({ variant, disabled }),
        'min-h-12 flex-row gap-2 rounded-lg px-4 py-2',
        className
      )}
      {...props}>
      {busy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      <Text className={cn('shrink text-center font-semibold', text)}>{label}</Text>
    </Pressable>
  )
}
