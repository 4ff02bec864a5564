import type { LucideIcon } from 'lucide-react-native'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { buttonContent, buttonSurface, type ButtonVariant } from './button-variants'
import { Icon } from './icon'
import { Spinner } from './spinner'
import { Text } from './text'

interface Props extends Omit<PressableProps, 'children'> {
  label: string
  variant?: ButtonVariant
  icon?: LucideIcon
  busy?: boolean
  /** A small label under the icon, for a toolbar. */
  stacked?: boolean
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  stacked,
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
        'min-h-12 rounded-lg',
        stacked ? 'min-w-16 gap-0.5 px-1' : 'flex-row gap-2 px-4 py-2',
        className
      )}
      {...props}>
      {busy ? <Spinner tone={tone} /> : icon && <Icon as={icon} tone={tone} />}
      {stacked ? (
        <Text variant="caption" maxFontSizeMultiplier={1.4} className={text}>
          {label}
        </Text>
      ) : (
        <Text className={cn('shrink text-center font-semibold', text)}>{label}</Text>
      )}
    </Pressable>
  )
}
