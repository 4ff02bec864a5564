import type { LucideIcon } from 'lucide-react-native'
import { Pressable, type PressableProps } from 'react-native'
import { cn } from '@/lib/base/theme/cn'
import { buttonContent, buttonSurface, type ButtonVariant } from './button-variants'
import { Icon } from './icon'

interface Props extends Omit<PressableProps, 'children'> {
  icon: LucideIcon
  /** The accessible name. */
  label: string
  variant?: ButtonVariant
}

export function IconButton({ icon, label, variant = 'ghost', className, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        buttonSurface({ variant, disabled: props.disabled }),
        'h-11 w-11 rounded-full',
        className
      )}
      {...props}>
      <Icon as={icon} tone={buttonContent[variant].tone} size={22} />
    </Pressable>
  )
}
